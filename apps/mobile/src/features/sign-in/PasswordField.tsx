import { MAX_PASSWORD_LENGTH } from '@corporate-card/core/limits';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../forms/FormTextField';
import { IconButton } from '../../ui/IconButton';

export function PasswordField<Values extends FieldValues>(
  props: ComponentProps<typeof FormTextField<Values>>,
) {
  const { t } = useTranslation('signIn');
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      maxLength={MAX_PASSWORD_LENGTH}
      returnKeyType="go"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          color="secondary"
          hasBackground={false}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
