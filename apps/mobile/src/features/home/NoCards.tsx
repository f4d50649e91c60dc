import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../session/use-profile';
import { EmptyState } from '../../ui/EmptyState';
import { CardRequestStatuses } from '../holder-requests/CardRequestStatuses';
import { useOwnRequests } from '../holder-requests/use-own-requests';

export function NoCards() {
  const { t } = useTranslation(['home', 'holderRequests']);
  const navigation = useNavigation();
  const { user } = useProfile();
  const hasOpenRequest = useOwnRequests().some(({ status }) => status === 'open');

  if (user.role === 'admin') {
    const action = {
      label: t('emptyAdmin.action'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Admin' }),
    };
    return (
      <EmptyState
        illustration="cards"
        title={t('emptyAdmin.title')}
        message={t('emptyAdmin.message')}
        action={action}
      />
    );
  }
  const action = { label: t('holderRequests:card.title'), onPress: () => navigation.navigate('RequestCard') };
  return (
    <>
      <CardRequestStatuses />
      <EmptyState
        illustration="cards"
        title={t('empty.title')}
        message={t('empty.message')}
        action={hasOpenRequest ? undefined : action}
      />
    </>
  );
}
