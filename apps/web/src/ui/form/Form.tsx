import type { ReactNode, SubmitEvent } from 'react';
import styles from './Form.module.css';

export function Form({
  onSubmit,
  children,
}: {
  onSubmit: (event: SubmitEvent) => Promise<unknown>;
  children: ReactNode;
}) {
  return (
    <form noValidate className={styles.form} onSubmit={(event) => void onSubmit(event)}>
      {children}
    </form>
  );
}

/** Puts fields side by side while there is room. */
export function FieldRow({ children }: { children: ReactNode }) {
  return <div className={styles.row}>{children}</div>;
}
