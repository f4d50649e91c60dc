import type { ReactNode } from 'react';
import styles from './DetailList.module.css';

/** Omits the details whose value is null. */
export function DetailList({ details }: { details: [label: string, value: ReactNode][] }) {
  return (
    <dl className={styles.list}>
      {details.map(
        ([label, value]) =>
          value !== null && (
            <div key={label}>
              <dt>{label}</dt>
              <dd>{value}</dd>
            </div>
          ),
      )}
    </dl>
  );
}
