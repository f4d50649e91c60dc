import type { RootScreenProps } from '../../navigation/routes';
import { useProfile } from '../../session/use-profile';
import { ErrorState } from '../../ui/ErrorState';
import { Panel } from '../../ui/Group';
import { SkeletonPersonHeader } from '../../ui/PersonHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { Skeleton, SkeletonDetailRows, SkeletonText } from '../../ui/Skeleton';
import { CardLoader } from '../cards/CardLoader';
import { DecisionForm } from './DecisionForm';
import { RequestOutcome } from './RequestOutcome';
import { useCardRequest } from './use-requests';

function SkeletonRequest() {
  return (
    <>
      <SkeletonPersonHeader />
      <Panel>
        <SkeletonText width="85%" />
      </Panel>
      <Panel>
        <SkeletonText variant="secondary" width="30%" />
        <SkeletonText variant="amount" width="45%" />
      </Panel>
      <SkeletonDetailRows rowCount={2} />
    </>
  );
}

/** Opened by admins from the list, and by admins and holders from a push. */
export function RequestDecisionScreen({ route }: RootScreenProps<'RequestDecision'>) {
  const isAdmin = useProfile().user.role === 'admin';
  const query = useCardRequest(route.params.requestId);
  const request = query.data;

  if (!request) {
    return (
      <ScrollContent>
        {query.isError ? (
          <ErrorState query={query} />
        ) : (
          <Skeleton>
            <SkeletonRequest />
          </Skeleton>
        )}
      </ScrollContent>
    );
  }
  if (request.status !== 'open' || !isAdmin) return <RequestOutcome request={request} />;
  if (!request.cardId) return <DecisionForm key={request.id} request={request} />;
  return (
    <CardLoader cardId={request.cardId} skeleton={<SkeletonRequest />}>
      {(card) => <DecisionForm key={request.id} request={request} card={card} />}
    </CardLoader>
  );
}
