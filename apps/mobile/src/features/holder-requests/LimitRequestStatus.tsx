import { RequestStatus } from './RequestStatus';
import { useLimitRequest } from './use-own-requests';

export function LimitRequestStatus({ cardId }: { cardId: string }) {
  const request = useLimitRequest(cardId);
  return request ? <RequestStatus request={request} /> : null;
}
