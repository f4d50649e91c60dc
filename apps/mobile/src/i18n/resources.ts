import { errorTexts } from '@corporate-card/core/texts/error-texts';
import { formTexts } from '../forms/texts';
import { signInTexts } from '../features/sign-in/texts';
import { uiTexts } from '../ui/texts';
import { generalTexts } from './general-texts';

/** The texts of each namespace, in both languages. */
export const NAMESPACE_TEXTS = {
  errors: errorTexts,
  forms: formTexts,
  general: generalTexts,
  signIn: signInTexts,
  ui: uiTexts,
};

type NamespaceTexts = typeof NAMESPACE_TEXTS;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'general';
    resources: { [Namespace in keyof NamespaceTexts]: NamespaceTexts[Namespace]['en'] };
  }
}
