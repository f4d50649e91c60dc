import type { ServerContext } from '../../context.ts';

/** Makes the user's devices refetch the profile, and closes the event streams of their ended sessions. */
export function publishProfileChange(
  context: ServerContext,
  { companyId, userId }: { companyId: string; userId: string },
): void {
  context.liveEvents.publishChange({
    type: 'invalidation',
    topic: 'profile',
    audience: 'user',
    companyId,
    userId,
  });
}
