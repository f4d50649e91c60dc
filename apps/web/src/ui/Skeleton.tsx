import { useTranslation } from 'react-i18next';
import styles from './Skeleton.module.css';

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <div role="status" aria-label={t('loading')} className={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className={styles.row}>
          <span />
          <span />
          <span />
        </div>
      ))}
    </div>
  );
}

/** Takes the place of a short text that is loading. */
export function SkeletonText() {
  return <span className={styles.text} />;
}
