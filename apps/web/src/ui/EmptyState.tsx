import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './EmptyState.module.css';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description: string;
  action?: ReactNode;
  isError?: boolean;
}

export function EmptyState({ icon: Icon, title, description, action, isError = false }: EmptyStateProps) {
  return (
    <div className={styles.emptyState}>
      <div className={styles.illustration}>
        <span className={styles.backCard} />
        <span className={isError ? styles.errorCard : styles.frontCard}>
          <Icon />
        </span>
      </div>
      <div role={isError ? 'alert' : 'status'}>
        <h2>{title}</h2>
        <p>{description}</p>
      </div>
      {action}
    </div>
  );
}
