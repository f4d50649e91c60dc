import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../session/use-profile';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { ErrorState } from '../../ui/ErrorState';
import { ScrollContent } from '../../ui/ScrollContent';
import { TabScreen } from '../../ui/TabScreen';
import { useHolderCards } from '../cards/use-cards';
import { InboxBanner } from '../inbox/InboxBanner';
import { ScanButton } from '../inbox/ScanButton';
import { ActivationBanner } from '../physical-cards/ActivationBanner';
import { MissingReceiptsBanner } from '../receipts/MissingReceiptsBanner';
import { SettingsButton } from '../settings/SettingsButton';
import { LATEST_KEY, SUMMARY_KEY } from '../transactions/transaction-cache';
import { CardCarousel } from './CardCarousel';
import { HomeSkeleton } from './HomeSkeleton';
import { LatestTransactions } from './LatestTransactions';
import { NoCards } from './NoCards';

export function HomeScreen() {
  const { t } = useTranslation(['home', 'general']);
  const queryClient = useQueryClient();
  const { user } = useProfile();
  const { cards, query } = useHolderCards(user.id);
  const hasCards = cards.length > 0;

  const refreshHome = () =>
    Promise.all([
      query.refetch(),
      queryClient.invalidateQueries({ queryKey: LATEST_KEY }),
      queryClient.invalidateQueries({ queryKey: SUMMARY_KEY }),
    ]);

  function renderWithoutCards() {
    if (query.data) return <NoCards />;
    return query.isError ? <ErrorState query={query} /> : <HomeSkeleton />;
  }

  return (
    <TabScreen
      title={t('general:tabs.home')}
      actions={
        <>
          <ScanButton />
          <SettingsButton />
        </>
      }
    >
      <ScrollContent onRefresh={refreshHome}>
        {(hasCards || query.data) && <ConnectionNotice />}
        {hasCards && <CardCarousel cards={cards} />}
        <ActivationBanner cards={cards} />
        {hasCards && <MissingReceiptsBanner />}
        <InboxBanner />
        {hasCards ? <LatestTransactions /> : renderWithoutCards()}
      </ScrollContent>
    </TabScreen>
  );
}
