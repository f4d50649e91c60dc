import type { ComponentProps, ReactNode } from 'react';
import { useController, type FieldValues, type Path, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, type FieldLabelProps } from './Field';

export interface ControlledFieldProps<Values extends FieldValues, Output> extends FieldLabelProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    ControlledFieldProps<Values, Output>,
    Pick<ComponentProps<'input'>, 'type' | 'autoComplete' | 'autoFocus' | 'inputMode'> {
  /** Shown when the schema rejects a value that is not empty. */
  invalidText?: string;
  trailing?: ReactNode;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  isLabelHidden,
  invalidText,
  trailing,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const text = String((field.value as string | number | null) ?? '');

  function getErrorText(): string | undefined {
    const { error } = fieldState;
    if (!error) return undefined;
    if (text.trim() === '') return t('field.required');
    return invalidText ?? t(error.type === 'too_big' ? 'field.tooLong' : 'field.invalid');
  }

  return (
    <Field
      label={label}
      hint={hint}
      isOptional={isOptional}
      isLabelHidden={isLabelHidden}
      trailing={trailing}
      errorText={getErrorText()}
    >
      {(attributes) => <input {...attributes} {...field} {...inputProps} value={text} spellCheck={false} />}
    </Field>
  );
}
