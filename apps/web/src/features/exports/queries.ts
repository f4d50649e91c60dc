import { listExports } from '@corporate-card/core/client/accounting';
import type { AccountingExport } from '@corporate-card/core/schemas/accounting';
import { useEffect } from 'react';
import { usePagedQuery } from '../../app/use-paged-query';
import { api } from '../../session/session';
import { ACCOUNTING_QUERY_KEY, refetchAccounting } from '../accounting-setup/queries';

const PROGRESS_POLL_INTERVAL_MS = 1000;

export function isInProgress({ status }: AccountingExport): boolean {
  return status === 'queued' || status === 'running';
}

/** Polls while an export is in progress. */
export function useExports() {
  return usePagedQuery([ACCOUNTING_QUERY_KEY, 'exports'], (cursor) => listExports(api, { cursor }), {
    getRefetchInterval: (exports) => exports.some(isInProgress) && PROGRESS_POLL_INTERVAL_MS,
  });
}

/** Refetches data that still shows items as exporting although no export is in progress any more. */
export function useRefetchAfterExport(hasExportingItems: boolean): void {
  const { data: exports } = useExports();
  const isOutdated = hasExportingItems && exports !== undefined && !exports.some(isInProgress);
  useEffect(() => {
    if (isOutdated) void refetchAccounting();
  }, [isOutdated]);
}
