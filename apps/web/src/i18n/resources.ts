import { categoryTexts } from '@corporate-card/core/texts/category-texts';
import { errorTexts } from '@corporate-card/core/texts/error-texts';
import { accountingSetupTexts } from '../features/accounting-setup/texts';
import { exportTexts } from '../features/exports/texts';
import { monthEndTexts } from '../features/month-end/texts';
import { onboardingTexts } from '../features/onboarding/texts';
import { signInTexts } from '../features/sign-in/texts';
import { statementTexts } from '../features/statements/texts';
import { teamTexts } from '../features/team/texts';
import { generalTexts } from './general-texts';

/** The texts of each namespace, in both languages. */
export const NAMESPACE_TEXTS = {
  accountingSetup: accountingSetupTexts,
  categories: categoryTexts,
  errors: errorTexts,
  exports: exportTexts,
  general: generalTexts,
  monthEnd: monthEndTexts,
  onboarding: onboardingTexts,
  signIn: signInTexts,
  statements: statementTexts,
  team: teamTexts,
};

type NamespaceTexts = typeof NAMESPACE_TEXTS;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'general';
    resources: { [Namespace in keyof NamespaceTexts]: NamespaceTexts[Namespace]['en'] };
  }
}
