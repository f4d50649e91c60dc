import type { NotificationTarget } from '@corporate-card/core/schemas/notifications';
import { createStore } from 'zustand';

interface DeepLinkState {
  /** The target of the latest deep link, until the app has opened it. */
  pendingTarget: NotificationTarget | null;
}

export function createDeepLinkStore() {
  return createStore<DeepLinkState>(() => ({ pendingTarget: null }));
}
