import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../app/runtime';
import { useIsAppVisible } from '../../app/use-is-app-visible';
import { useOpenTarget } from '../../navigation/use-open-target';

/** Opens the target of a deep link once the app is unlocked. Any app can send a link, so it only navigates. */
export function useDeepLinkNavigation(): void {
  const { deepLinkStore } = useRuntime();
  const pendingTarget = useStore(deepLinkStore, (state) => state.pendingTarget);
  const isAppVisible = useIsAppVisible();
  const openTarget = useOpenTarget();

  useEffect(() => {
    if (!isAppVisible || !pendingTarget) return;
    deepLinkStore.setState({ pendingTarget: null });
    openTarget(pendingTarget);
  }, [deepLinkStore, isAppVisible, openTarget, pendingTarget]);
}
