import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useProfile } from '../../session/use-profile';
import { Avatar } from '../../ui/Avatar';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import { ScrollContent } from '../../ui/ScrollContent';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { ForwardingAddressSection } from '../inbox/ForwardingAddressSection';
import { AppLockSwitch } from './AppLockSwitch';
import { LanguageRow } from './LanguageRow';
import { SignOutRow } from './SignOutRow';

function ProfileHeader() {
  const { t } = useTranslation('settings');
  const { user, company } = useProfile();
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={styles.header}>
      {!isLargeText && <Avatar name={user.fullName} size={64} isCurrentUser />}
      <View style={styles.identity}>
        <Text variant="subtitle">{user.fullName}</Text>
        <Text variant="secondary" color="secondary" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
        <Text variant="secondary" color="secondary">
          {user.role === 'admin' ? t('adminOf', { company: company.name }) : company.name}
        </Text>
      </View>
    </View>
  );
}

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'push']);
  const { device } = useServices();

  return (
    <ScrollContent>
      <ProfileHeader />
      <Group>
        <Row icon={UserRound} title={t('profile.title')} onPress={() => navigation.navigate('EditProfile')} />
        <Row
          icon={Bell}
          title={t('push:title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <LanguageRow />
      </Group>
      <SectionHeader title={t('security')} />
      <Group>
        <AppLockSwitch />
        <Row
          icon={KeyRound}
          title={t('password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Row icon={Smartphone} title={t('devices.title')} onPress={() => navigation.navigate('Devices')} />
      </Group>
      <ForwardingAddressSection />
      <Group>
        <SignOutRow />
      </Group>
      <Text variant="label" weight={400} color="secondary" isCentered>
        {t('version', { version: device.appVersion })}
      </Text>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingBottom: 8 },
  identity: { flex: 1, gap: 1 },
});
