import { ADD_RECEIPT_CATEGORY_ID } from '@corporate-card/core/notifications';
import type { NotificationResponse } from '@corporate-card/mobile/src/services/push';
import type { createFakePush } from './fakes/fake-push';

const DISPLAY_DURATION_MS = 10_000;
const TOKEN_KEY = 'push/token';

type FakePush = ReturnType<typeof createFakePush>;

interface RelayedPush {
  title: string;
  body: string;
  categoryId?: string;
  data: NotificationResponse['data'];
}

function createTextElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

function showBanner(push: FakePush, { title, body, categoryId, data }: RelayedPush): void {
  const banner = Object.assign(document.createElement('aside'), { id: 'push-banner' });

  function addButton(label: string, action?: NotificationResponse['action']) {
    banner.appendChild(createTextElement('button', label)).addEventListener('click', () => {
      banner.remove();
      if (action) push.emitResponse({ action, data });
    });
  }

  banner.append(createTextElement('strong', title), createTextElement('p', body));
  if (categoryId === ADD_RECEIPT_CATEGORY_ID) addButton('Add receipt', 'add_receipt');
  addButton('Open', 'open');
  addButton('Dismiss');

  document.getElementById(banner.id)?.remove();
  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}

/** Shows this device's pushes as a phone's system does. Token and permission outlast a reload, as on a phone. */
export function subscribeToPushRelay(push: FakePush, relayUrl: string): void {
  push.token = localStorage.getItem(TOKEN_KEY) ?? push.token;
  push.permission = 'granted';
  localStorage.setItem(TOKEN_KEY, push.token);

  new EventSource(`${relayUrl}/${push.token}`).addEventListener('message', (event: MessageEvent<string>) =>
    showBanner(push, JSON.parse(event.data) as RelayedPush),
  );
}
