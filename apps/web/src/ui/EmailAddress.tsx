import { Fragment } from 'react';
import styles from './EmailAddress.module.css';

function AddressPart({ text }: { text: string }) {
  return (
    <span className={styles.wrapsAsUnit}>
      {text.split(/(?=\.\w)/).map((part, index) => (
        <Fragment key={index}>
          {index > 0 && <wbr />}
          {part}
        </Fragment>
      ))}
    </span>
  );
}

/** An address that is longer than a line wraps before its at sign, or else before a dot. */
export function EmailAddress({ address }: { address: string }) {
  return (
    <span className={styles.wrapsAsUnit}>
      {address.split(/(?=@)/).map((part, index) => (
        <AddressPart key={index} text={part} />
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
