import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../session/use-profile';
import { Avatar } from '../../ui/Avatar';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function SettingsButton() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { user } = useProfile();
  return (
    <Touchable aria-label={t('title')} onPress={() => navigation.navigate('Settings')}>
      <Avatar name={user.fullName} size={MIN_TOUCH_SIZE} isCurrentUser />
    </Touchable>
  );
}
