import type {
  NotificationResponse,
  PushPermission,
  PushService,
} from '@corporate-card/mobile/src/services/push';

interface FakePush extends PushService {
  permission: PushPermission;
  /** What the user chooses in the permission dialog. */
  requestedPermission: PushPermission;
  token: string;
  /** Simulates a tap on a notification or on its action. */
  emitResponse: (response: NotificationResponse) => void;
}

export function createFakePush(platform: 'ios' | 'android'): FakePush {
  let listener: ((response: NotificationResponse) => void) | null = null;
  let pendingResponse: NotificationResponse | null = null;

  const push: FakePush = {
    permission: 'undetermined',
    requestedPermission: 'granted',
    token: crypto.randomUUID(),
    configure: () => Promise.resolve(),
    getPermission: () => Promise.resolve(push.permission),
    requestPermission() {
      push.permission = push.requestedPermission;
      return Promise.resolve(push.permission);
    },
    getToken: () => Promise.resolve({ platform, token: push.token }),
    subscribeToResponses(nextListener) {
      listener = nextListener;
      if (pendingResponse) push.emitResponse(pendingResponse);
      return () => {
        listener = null;
      };
    },
    emitResponse(response) {
      pendingResponse = listener ? null : response;
      listener?.(response);
    },
    unregister: () => Promise.resolve(),
  };
  return push;
}
