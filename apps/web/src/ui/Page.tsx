import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationType, useNavigationType } from 'react-router';
import styles from './Page.module.css';
import { RefetchErrorNotice } from './RefetchErrorNotice';

interface PageProps {
  title: string;
  description?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, actions, children }: PageProps) {
  const { t } = useTranslation();
  const headingRef = useRef<HTMLHeadingElement>(null);
  const [wasOpenedByLink] = useState(useNavigationType() === NavigationType.Push);

  // A link loads no new document. Focusing the heading makes screen readers announce the page.
  useEffect(() => {
    if (wasOpenedByLink) headingRef.current?.focus({ preventScroll: true });
  }, [wasOpenedByLink]);

  return (
    <div className={styles.page}>
      <title>{t('documentTitle', { title })}</title>
      <div className={styles.header}>
        <hgroup>
          <h1 ref={headingRef} tabIndex={-1}>
            {title}
          </h1>
          {description && <p>{description}</p>}
        </hgroup>
        {actions && <div className={styles.actions}>{actions}</div>}
      </div>
      <RefetchErrorNotice />
      {children}
    </div>
  );
}
