import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { TextButton } from '../../ui/TextButton';

export function ForgotPasswordButton() {
  const { t } = useTranslation('signIn');
  const { links, configuration } = useServices();
  return (
    <View style={{ alignSelf: 'flex-start' }}>
      <TextButton
        label={t('forgotPassword')}
        onPress={() => links.openUrl(`${configuration.webUrl}/reset-password`)}
      />
    </View>
  );
}
