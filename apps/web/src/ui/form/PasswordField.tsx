import { MIN_PASSWORD_LENGTH } from '@corporate-card/core/limits';
import { Eye, EyeOff } from 'lucide-react';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoComplete="current-password"
      {...props}
      type={isVisible ? 'text' : 'password'}
      trailing={
        <Button
          variant="plain"
          size="small"
          icon={isVisible ? EyeOff : Eye}
          aria-label={t('field.showPassword')}
          aria-pressed={isVisible}
          onClick={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

/** `email` tells a password manager which account the password belongs to. */
export function NewPasswordField<Values extends FieldValues, Output>({
  email,
  ...props
}: TextFieldProps<Values, Output> & { email: string }) {
  const { t } = useTranslation();
  const { error } = useController({ control: props.control, name: props.name }).fieldState;
  const count = MIN_PASSWORD_LENGTH;
  return (
    <>
      <input hidden readOnly autoComplete="username" value={email} />
      <PasswordField
        {...props}
        autoComplete="new-password"
        hint={t('field.passwordHint', { count })}
        invalidText={error?.type === 'too_small' ? t('field.passwordTooShort', { count }) : undefined}
      />
    </>
  );
}
