import { useController, type FieldValues } from 'react-hook-form';
import { SkeletonBlock } from '../Skeleton';
import styles from './RadioCards.module.css';
import type { ControlledFieldProps } from './TextField';

interface RadioCardsProps<Values extends FieldValues, Output> extends ControlledFieldProps<Values, Output> {
  options: { value: string; label: string; description: string; isDisabled?: boolean }[];
  onChange?: () => void;
}

export function RadioCardsSkeleton({ optionCount, height }: { optionCount: number; height: string }) {
  return (
    <div className={styles.group}>
      {Array.from({ length: optionCount }, (_, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </div>
  );
}

export function RadioCards<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isLabelHidden,
  options,
  onChange,
}: RadioCardsProps<Values, Output>) {
  const { field } = useController({ control, name });
  return (
    <fieldset className={styles.group}>
      <legend className={isLabelHidden ? 'visually-hidden' : undefined}>{label}</legend>
      {options.map((option) => (
        <label key={option.value} className={styles.card}>
          <span>
            <strong>{option.label}</strong>
            <small>{option.description}</small>
          </span>
          <input
            type="radio"
            name={name}
            checked={field.value === option.value}
            disabled={option.isDisabled}
            onChange={() => {
              field.onChange(option.value);
              onChange?.();
            }}
          />
        </label>
      ))}
    </fieldset>
  );
}
