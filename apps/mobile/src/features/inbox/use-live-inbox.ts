import { getInboxSummary } from '@corporate-card/core/client/inbox';
import { useRef, useState } from 'react';
import { refetchQueries } from '../../cache/query-client';
import { useLiveEvent } from '../../live-events/use-live-event';
import { useSession } from '../../session/SessionContext';
import { SUMMARY_KEY } from '../transactions/transaction-cache';
import { useAttachmentToast } from './use-attachment';

/** Keeps Home's inbox count current, and offers Undo when a receipt attaches itself while the app runs. */
export function useLiveInbox(): void {
  const { api, queryClient } = useSession();
  const showAttachmentToast = useAttachmentToast();
  const [sessionStartMs] = useState(Date.now);
  const lastMatchMs = useRef(sessionStartMs);

  async function announceNewMatch() {
    // A failed request loses only the toast: the inbox lists the match with its Undo.
    const summary = await getInboxSummary(api).catch(() => null);
    const match = summary?.recentMatches[0];
    if (!match || Date.parse(match.matchedAt) <= lastMatchMs.current) return;
    lastMatchMs.current = Date.parse(match.matchedAt);
    showAttachmentToast(match.receipt.id, match.transaction);
  }

  useLiveEvent('invalidation', ({ topic }) => {
    if (topic !== 'inbox') return;
    void refetchQueries(queryClient, SUMMARY_KEY);
    void announceNewMatch();
  });
}
