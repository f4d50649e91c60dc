import { createContext, use } from 'react';
import type { generalTexts } from '../i18n/general-texts';

/** A key, unlike a translated text, follows a change of the language. */
export type ToastTextKey = keyof typeof generalTexts.en.toasts;

export const ToastContext = createContext<((textKey: ToastTextKey) => void) | null>(null);

/** Returns the callback that confirms an action whose dialog or row has disappeared. */
export function useShowToast(): (textKey: ToastTextKey) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider');
  return showToast;
}
