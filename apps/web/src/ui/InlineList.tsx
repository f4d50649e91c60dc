import type { ReactNode } from 'react';
import styles from './InlineList.module.css';

/** Separates the `span` elements in `children` with dots. No line starts or ends with a dot. */
export function InlineList({ children }: { children: ReactNode }) {
  return <span className={styles.list}>{children}</span>;
}
