import { ChevronDown } from 'lucide-react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from './Field';
import type { ControlledFieldProps } from './TextField';

export interface SelectOption {
  value: string | number;
  label: string;
}

interface SelectFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<Values, Output> {
  options: SelectOption[];
  onChange?: () => void;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  onChange,
  ...labelProps
}: SelectFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const hasSelection = options.some((option) => option.value === field.value);

  function selectOption(text: string): void {
    field.onChange(options.find((option) => String(option.value) === text)?.value);
    onChange?.();
  }

  return (
    <Field {...labelProps} errorText={fieldState.error && t('field.choose')} trailing={<ChevronDown />}>
      {(attributes) => (
        <select
          {...attributes}
          {...field}
          value={hasSelection ? field.value : ''}
          onChange={(event) => selectOption(event.target.value)}
        >
          {!hasSelection && (
            <option value="" disabled>
              {t('field.placeholder')}
            </option>
          )}
          {options.map(({ value, label }) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}
