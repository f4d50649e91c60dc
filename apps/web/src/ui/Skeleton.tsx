import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './Skeleton.module.css';

/** Tells assistive technology that content is loading, and hides the placeholders in `children` from it. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <div role="status" aria-label={t('loading')} className={styles.skeleton}>
      <div aria-hidden>{children}</div>
    </div>
  );
}

/** The placeholder of a short text. */
export function SkeletonText({ width = '4em' }: { width?: string }) {
  return <span className={styles.text} style={{ width }} />;
}

/** The placeholder of a field or an image. */
export function SkeletonBlock({ height }: { height: string }) {
  return <div className={styles.block} style={{ height }} />;
}

interface SkeletonRowsProps {
  rowCount: number;
  leading?: 'icon' | 'avatar';
  hasHeader?: boolean;
}

/** The placeholder of a table or a card whose rows have a title, a subtitle and a value. */
export function SkeletonRows({ rowCount, leading, hasHeader = false }: SkeletonRowsProps) {
  return (
    <div className={styles.rows}>
      {hasHeader && (
        <div className={styles.header}>
          <SkeletonText />
          <SkeletonText />
        </div>
      )}
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className={styles.row}>
          {leading && <span className={styles[leading]} />}
          <div>
            <SkeletonText width="11em" />
            <SkeletonText width="7em" />
          </div>
          <SkeletonText />
        </div>
      ))}
    </div>
  );
}
