import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { useEmployeeList } from '../employees/use-employees';

/** The next step for a company whose only member is its admin. */
export function InviteTeamBanner() {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const { data } = useEmployeeList({});
  if (data?.pages[0]?.items.length !== 1) return null;

  return (
    <Banner icon={UserPlus} label={t('inviteTeam')} onPress={() => navigation.navigate('InviteEmployees')} />
  );
}
