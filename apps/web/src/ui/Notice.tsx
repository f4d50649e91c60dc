import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useErrorText } from '../i18n/use-error-text';
import styles from './Notice.module.css';
import { Spinner } from './Spinner';

const ICONS = {
  neutral: Info,
  progress: Spinner,
  positive: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone?: keyof typeof ICONS;
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({ tone = 'neutral', action, children }: NoticeProps) {
  const Icon = ICONS[tone];
  return (
    <div className={styles.notice} data-tone={tone}>
      <p role={tone === 'danger' ? 'alert' : 'status'}>
        <Icon />
        <span>{children}</span>
      </p>
      {action && <div className={styles.actions}>{action}</div>}
    </div>
  );
}

/** Shows several notices as the rows of one panel. Only their icons keep the tone's colour. */
export function NoticeList({ children }: { children: ReactNode }) {
  return <div className={styles.list}>{children}</div>;
}

export function ErrorNotice({ error }: { error: Error | null }) {
  const getErrorText = useErrorText();
  return error && <Notice tone="danger">{getErrorText(error)}</Notice>;
}
