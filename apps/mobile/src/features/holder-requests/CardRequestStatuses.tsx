import { RequestStatus } from './RequestStatus';
import { useOwnRequests } from './use-own-requests';

/** Open and rejected requests for a new card. An approved one shows as the card itself. */
export function CardRequestStatuses() {
  return useOwnRequests()
    .filter((request) => request.kind === 'new_card' && request.status !== 'approved')
    .map((request) => <RequestStatus key={request.id} request={request} />);
}
