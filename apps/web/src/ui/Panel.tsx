import type { ReactNode } from 'react';
import styles from './Panel.module.css';

interface PanelProps {
  title: string;
  description?: string;
  children: ReactNode;
}

/** A surface with a heading. */
export function Panel({ title, description, children }: PanelProps) {
  return (
    <section className={styles.panel}>
      <hgroup>
        <h2>{title}</h2>
        {description && <p>{description}</p>}
      </hgroup>
      {children}
    </section>
  );
}
