import type { RootScreenProps } from '../../navigation/routes';
import { useProfile } from '../../session/use-profile';
import { ErrorState } from '../../ui/ErrorState';
import { PersonSkeleton } from '../../ui/PersonHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { CardLoader } from '../cards/CardLoader';
import { DecisionForm } from './DecisionForm';
import { RequestOutcome } from './RequestOutcome';
import { useCardRequest } from './use-requests';

/** Opened by admins from the list, and by admins and holders from a push. */
export function RequestDecisionScreen({ route }: RootScreenProps<'RequestDecision'>) {
  const isAdmin = useProfile().user.role === 'admin';
  const query = useCardRequest(route.params.requestId);
  const request = query.data;

  if (!request)
    return <ScrollContent>{query.isError ? <ErrorState query={query} /> : <PersonSkeleton />}</ScrollContent>;
  if (request.status !== 'open' || !isAdmin) return <RequestOutcome request={request} />;
  if (!request.cardId) return <DecisionForm key={request.id} request={request} />;
  return (
    <CardLoader cardId={request.cardId}>
      {(card) => <DecisionForm key={request.id} request={request} card={card} />}
    </CardLoader>
  );
}
