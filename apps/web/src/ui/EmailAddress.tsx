import { Fragment } from 'react';
import styles from './EmailAddress.module.css';

const MAX_UNSPLIT_PART_LENGTH = 20;

/** Splits before the at sign, and splits a long part before each of its dots. */
function splitAddress(address: string): string[] {
  return address
    .split(/(?=@)/)
    .flatMap((part) => (part.length > MAX_UNSPLIT_PART_LENGTH ? part.split(/(?=\.\w)/) : part));
}

/** An address that is longer than a line wraps between its parts, and not inside a word. */
export function EmailAddress({ address }: { address: string }) {
  return (
    <span className={styles.address}>
      {splitAddress(address).map((part, index) => (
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
