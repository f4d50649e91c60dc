import type { ComponentProps } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField } from '../ui/TextField';

interface FormTextFieldProps<Values extends FieldValues> extends ComponentProps<typeof TextField> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Makes the return key "Next", which keeps the keyboard open. */
  onNext?: () => void;
}

/** A TextField whose value and error belong to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  onNext,
  ...props
}: FormTextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorText={error?.message}
    />
  );
}
