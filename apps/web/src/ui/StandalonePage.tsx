import type { LucideIcon } from 'lucide-react';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSelect } from '../i18n/LanguageSelect';
import { CardArtwork, type CardArtworkProps } from './CardArtwork';
import { TextWithAddresses } from './EmailAddress';
import { IconTile } from './IconTile';
import { Logo } from './Logo';
import styles from './StandalonePage.module.css';

interface StandalonePageProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  card?: CardArtworkProps;
  /** Links to related pages, below the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The layout of the pages outside the admin's navigation. */
export function StandalonePage({ title, description, icon, card, footer, children }: StandalonePageProps) {
  const { t } = useTranslation();
  const headingRef = useRef<HTMLHeadingElement>(null);

  // A new step removes the focused control. Focusing the heading makes screen readers announce the step.
  useEffect(() => {
    if (document.activeElement === document.body) headingRef.current?.focus();
  }, [title]);

  return (
    <div className={styles.page}>
      <title>{t('documentTitle', { title })}</title>
      <header className={styles.header}>
        <Logo />
        <LanguageSelect />
      </header>
      <main className={styles.content}>
        {icon && <IconTile icon={icon} isLarge />}
        <hgroup>
          <h1 ref={headingRef} tabIndex={-1}>
            {title}
          </h1>
          {description && (
            <p>
              <TextWithAddresses text={description} />
            </p>
          )}
        </hgroup>
        {children}
        {footer && <p className={styles.footer}>{footer}</p>}
      </main>
      <aside className={styles.brandPanel}>
        <CardArtwork {...card} />
        <div>
          <p className={styles.slogan}>{t('slogan')}</p>
          <p className={styles.pitch}>{t('pitch')}</p>
        </div>
      </aside>
    </div>
  );
}
