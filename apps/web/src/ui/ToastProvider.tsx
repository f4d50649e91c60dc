import { CircleCheck, X } from 'lucide-react';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ToastContext, type ToastTextKey } from './toast-context';
import styles from './ToastProvider.module.css';

const TOAST_DURATION_MS = 5000;

function Toast({ textKey, onClose }: { textKey: ToastTextKey; onClose: () => void }) {
  const { t } = useTranslation();
  const [hasFocus, setHasFocus] = useState(false);

  // Removing the focused button would reset the keyboard focus to the start of the page.
  useEffect(() => {
    if (hasFocus) return;
    const timer = setTimeout(onClose, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasFocus, onClose]);

  return (
    <div className={styles.toast} onFocus={() => setHasFocus(true)} onBlur={() => setHasFocus(false)}>
      <CircleCheck />
      <span>{t(`toasts.${textKey}`)}</span>
      <Button variant="plain" size="small" icon={X} aria-label={t('close')} onClick={onClose} />
    </div>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ id: string; textKey: ToastTextKey } | null>(null);
  const showToast = useCallback(
    (textKey: ToastTextKey) => setToast({ id: crypto.randomUUID(), textKey }),
    [],
  );
  const closeToast = useCallback(() => setToast(null), []);
  return (
    <ToastContext value={showToast}>
      {children}
      {/* Screen readers announce only the changes of a region that was already on the page. */}
      <div role="status" className={styles.region}>
        {toast && <Toast key={toast.id} textKey={toast.textKey} onClose={closeToast} />}
      </div>
    </ToastContext>
  );
}
