import { errorTexts } from '@corporate-card/core/texts/error-texts';
import { adminTexts } from '../features/admin/texts';
import { appLockTexts } from '../features/app-lock/texts';
import { cardAdminTexts } from '../features/card-admin/texts';
import { cardDetailsTexts } from '../features/card-details/texts';
import { cardsTexts } from '../features/cards/texts';
import { cashbackTexts } from '../features/cashback/texts';
import { commentTexts } from '../features/comments/texts';
import { employeesTexts } from '../features/employees/texts';
import { expenseRecordTexts } from '../features/expense-records/texts';
import { holderRequestsTexts } from '../features/holder-requests/texts';
import { homeTexts } from '../features/home/texts';
import { inboxTexts } from '../features/inbox/texts';
import { issueCardTexts } from '../features/issue-card/texts';
import { perksTexts } from '../features/perks/texts';
import { physicalCardsTexts } from '../features/physical-cards/texts';
import { pushTexts } from '../features/push/texts';
import { receiptTexts } from '../features/receipts/texts';
import { requestDecisionsTexts } from '../features/request-decisions/texts';
import { settingsTexts } from '../features/settings/texts';
import { signInTexts } from '../features/sign-in/texts';
import { transactionsTexts } from '../features/transactions/texts';
import { uploadTexts } from '../features/upload-queue/texts';
import { walletTexts } from '../features/wallet/texts';
import { formTexts } from '../forms/texts';
import { uiTexts } from '../ui/texts';
import { generalTexts } from './general-texts';

/** The texts of each namespace, in both languages. */
export const NAMESPACE_TEXTS = {
  admin: adminTexts,
  appLock: appLockTexts,
  cardAdmin: cardAdminTexts,
  cardDetails: cardDetailsTexts,
  cards: cardsTexts,
  cashback: cashbackTexts,
  employees: employeesTexts,
  expenseRecords: expenseRecordTexts,
  comments: commentTexts,
  errors: errorTexts,
  forms: formTexts,
  general: generalTexts,
  holderRequests: holderRequestsTexts,
  home: homeTexts,
  inbox: inboxTexts,
  issueCard: issueCardTexts,
  perks: perksTexts,
  physicalCards: physicalCardsTexts,
  push: pushTexts,
  requestDecisions: requestDecisionsTexts,
  receipts: receiptTexts,
  settings: settingsTexts,
  signIn: signInTexts,
  transactions: transactionsTexts,
  ui: uiTexts,
  uploads: uploadTexts,
  wallet: walletTexts,
};

type NamespaceTexts = typeof NAMESPACE_TEXTS;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'general';
    resources: { [Namespace in keyof NamespaceTexts]: NamespaceTexts[Namespace]['en'] };
  }
}
