import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { notifyManager, useMutation, type Query } from '@tanstack/react-query';
import { RotateCw } from 'lucide-react';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient, retryFailedQueries } from '../app/query-client';
import { Button } from './Button';
import { Notice } from './Notice';

const queryCache = queryClient.getQueryCache();

function subscribeToQueries(listener: () => void): () => void {
  return queryCache.subscribe(notifyManager.batchCalls(listener));
}

/** `PagedList` reports the failure of a next page itself, beside its button. */
function hasRefetchError({ state }: Query): boolean {
  return state.status === 'error' && state.data !== undefined && !state.fetchMeta?.fetchMore;
}

function findRefetchError(): Error | undefined {
  return queryCache.findAll({ type: 'active', predicate: hasRefetchError })[0]?.state.error ?? undefined;
}

/** Says once for the whole page that data on screen may be out of date. */
export function RefetchErrorNotice() {
  const { t } = useTranslation();
  const error = useSyncExternalStore(subscribeToQueries, findRefetchError);
  const retry = useMutation({ mutationFn: retryFailedQueries });
  if (!error) return null;

  const action = (
    <Button
      variant="secondary"
      size="small"
      icon={RotateCw}
      isLoading={retry.isPending}
      onClick={() => retry.mutate()}
    >
      {t('retry')}
    </Button>
  );
  return (
    <Notice tone="warning" action={action}>
      {t(hasErrorCode(error, 'network_error') ? 'outdated.offline' : 'outdated.failed')}
    </Notice>
  );
}
