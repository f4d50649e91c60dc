import type { RootScreenProps } from '../../navigation/routes';
import { useSession } from '../../session/SessionContext';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { CardLoader } from '../cards/CardLoader';
import { FilteredTransactionFeed } from './FilteredTransactionFeed';

export function CardTransactionsScreen({ route }: RootScreenProps<'CardTransactions'>) {
  const { userId } = useSession();
  return (
    <CardLoader cardId={route.params.cardId}>
      {(card) => (
        <FilteredTransactionFeed
          scope={card.holderId === userId ? 'own' : 'company'}
          cardId={card.id}
          notice={<ConnectionNotice />}
        />
      )}
    </CardLoader>
  );
}
