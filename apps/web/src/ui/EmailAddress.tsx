import { Fragment } from 'react';
import styles from './EmailAddress.module.css';

/** An address that is longer than a line wraps before its at sign or a dot, and not inside a word. */
export function EmailAddress({ address }: { address: string }) {
  return (
    <span className={styles.address}>
      {address.split(/(?=[@.]\w)/).map((part, index) => (
        <Fragment key={index}>
          {index > 0 && <wbr />}
          {part}
        </Fragment>
      ))}
    </span>
  );
}

/** A sentence in which each word with an at sign wraps as an `EmailAddress`. */
export function TextWithAddresses({ text }: { text: string }) {
  return text
    .split(/(\S+@\S+)/)
    .map((part, index) => (part.includes('@') ? <EmailAddress key={index} address={part} /> : part));
}
