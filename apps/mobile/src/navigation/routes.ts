import type { Receipt } from '@corporate-card/core/schemas/receipts';
import type { Transaction } from '@corporate-card/core/schemas/transactions';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AddReceiptProblem } from '../features/receipts/use-add-receipts';

// React Navigation needs type aliases: an interface has no implicit index signature.
export type TabParamList = {
  Home: undefined;
  Transactions: undefined;
  Cashback: undefined;
  Admin: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CardDetail: { cardId: string };
  TransactionDetail: { transactionId: string };
  SpendingRules: { cardId: string };
  CardTransactions: { cardId: string };
  ReportCard: { cardId: string };
  Prompt: undefined;
  MissingReceipts: undefined;
  /** `transactionId` is null for the inbox. */
  AddReceipt: { transactionId: string | null; problem?: AddReceiptProblem };
  /** `receipt` saves a request, so that downloaded pages open offline. A queued receipt has none. */
  ReceiptViewer: { receiptId: string; receipt?: Receipt; isReadOnly?: boolean };
  SignOutWithUploads: { itemCount: number };
  Inbox: undefined;
  InboxItem: { receiptId: string };
  ChooseTransaction: { receiptId: string };
  LostReceipt: { transaction: Transaction };
  BusinessMeal: { transaction: Transaction };
  Perks: undefined;
  PerkDetail: { perkId: string };
  ActivateCard: { cardId: string };
  ReplaceCard: { cardId: string };
  RequestLimit: {
    cardId: string;
    declinedPayment?: { id: string; amountMinor: number; merchantName: string };
  };
  RequestCard: undefined;
  AddToWallet: { cardId: string };
  ConfirmPassword: undefined;
  SetPin: { cardId: string };
  Settings: undefined;
  EditProfile: undefined;
  NotificationSettings: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  RequestDecision: { requestId: string };

  // Admins only.
  EmployeeDetail: { employeeId: string };
  EmployeeTransactions: { employeeId: string; name: string; missingReceipt?: true };
  InviteEmployees: undefined;
  CompanyMissingReceipts: undefined;
  CompanyRequests: undefined;
  IssueCard: { holder?: { id: string; name: string } };
  ChooseHolder: undefined;
  EditLimit: { cardId: string };
  EditRules: { cardId: string };
  CardHistory: { cardId: string };
  AdminLock: { cardId: string };
  TerminateCard: { cardId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- The documented way to type useNavigation. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
