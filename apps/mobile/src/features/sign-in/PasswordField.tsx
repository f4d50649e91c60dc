import { MAX_PASSWORD_LENGTH } from '@corporate-card/core/limits';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';

export function PasswordField(props: ComponentProps<typeof TextField>) {
  const { t } = useTranslation('signIn');
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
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
