import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './Page.module.css';

interface SectionProps {
  title: string;
  description?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, actions, children }: SectionProps) {
  const { t } = useTranslation();
  return (
    <div className={styles.page}>
      <title>{t('documentTitle', { title })}</title>
      <div className={styles.header}>
        <hgroup>
          <h1>{title}</h1>
          {description && <p>{description}</p>}
        </hgroup>
        {actions && <div className={styles.actions}>{actions}</div>}
      </div>
      {children}
    </div>
  );
}

/** A surface with a heading. */
export function Panel({ title, description, actions, children }: SectionProps) {
  return (
    <section className={styles.panel}>
      <div className={styles.header}>
        <hgroup>
          <h2>{title}</h2>
          {description && <p>{description}</p>}
        </hgroup>
        {actions}
      </div>
      {children}
    </section>
  );
}
