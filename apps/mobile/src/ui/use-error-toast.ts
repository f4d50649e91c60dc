import { useErrorText } from '../i18n/use-error-text';
import { showToast } from './toast-store';

/** Returns the callback that shows any thrown value as a toast. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorText = useErrorText();
  return (error) => showToast({ tone: 'error', message: getErrorText(error) });
}
