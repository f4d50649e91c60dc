import { Check } from 'lucide-react';
import { TextWithAddresses } from './EmailAddress';
import styles from './Steps.module.css';

interface StepsProps {
  steps: { title: string; description: string }[];
  /** The steps before this one are shown as complete. */
  currentIndex?: number;
}

export function Steps({ steps, currentIndex }: StepsProps) {
  return (
    <ol className={styles.steps}>
      {steps.map(({ title, description }, index) => {
        const isComplete = index < (currentIndex ?? 0);
        return (
          <li key={title} aria-current={index === currentIndex && 'step'}>
            <span aria-hidden className={styles.marker} data-complete={isComplete}>
              {isComplete ? <Check /> : index + 1}
            </span>
            <p>
              <strong>{title}</strong>
              <small>
                <TextWithAddresses text={description} />
              </small>
            </p>
          </li>
        );
      })}
    </ol>
  );
}
