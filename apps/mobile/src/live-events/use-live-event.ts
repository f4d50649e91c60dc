import type { LiveEvent } from '@corporate-card/core/live-events';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../session/SessionContext';

type LiveEventOfType<Type> = Extract<LiveEvent, { type: Type }>;

/** Calls `listener` for each event of `type` while the component is mounted. */
export function useLiveEvent<Type extends LiveEvent['type']>(
  type: Type,
  listener: (event: LiveEventOfType<Type>) => void,
): void {
  const { liveEventListeners } = useSession();
  const handleEvent = useEffectEvent((event: LiveEvent) => {
    if (event.type === type) listener(event as LiveEventOfType<Type>);
  });

  useEffect(() => {
    const forwardEvent = (event: LiveEvent) => handleEvent(event);
    liveEventListeners.add(forwardEvent);
    return () => void liveEventListeners.delete(forwardEvent);
  }, [liveEventListeners]);
}
