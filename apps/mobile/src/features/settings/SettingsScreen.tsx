import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useProfile } from '../../session/use-profile';
import { Group } from '../../ui/Group';
import { PersonHeader } from '../../ui/PersonHeader';
import { Row } from '../../ui/Row';
import { ScrollContent } from '../../ui/ScrollContent';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { toWrappableEmail } from '../../ui/wrappable-email';
import { ForwardingAddressSection } from '../inbox/ForwardingAddressSection';
import { AppLockSwitch } from './AppLockSwitch';
import { LanguageRow } from './LanguageRow';
import { SignOutRow } from './SignOutRow';

function ProfileHeader() {
  const { t } = useTranslation('settings');
  const { user, company } = useProfile();
  const affiliation = user.role === 'admin' ? t('adminOf', { company: company.name }) : company.name;
  return (
    <PersonHeader
      name={user.fullName}
      subtitle={`${toWrappableEmail(user.email)}\n${affiliation}`}
      isCurrentUser
    />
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
