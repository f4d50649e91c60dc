import { createContext, use } from 'react';

export const ToastContext = createContext<((message: string) => void) | null>(null);

/** Returns the callback that confirms an action whose dialog or row has disappeared. */
export function useShowToast(): (message: string) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider');
  return showToast;
}
