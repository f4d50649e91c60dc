import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/app/App';
import { createRuntime } from '../src/app/runtime';
import { startSession } from '../src/session/start-session';
import { createFakeServices } from './fake-services';
import { bindServicesToProcess } from './process-services';
import { server } from './test-server';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const readSystemTime = Date.now;
let appProcess: AbortController | undefined;

afterEach(() => {
  appProcess?.abort();
  Date.now = readSystemTime;
});

async function startProcess(services) {
  appProcess = new AbortController();
  await render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={bindServicesToProcess(services, appProcess.signal)} />
    </SafeAreaProvider>,
  );
}

/** Stores a session for `user`, as if they had signed in during an earlier run of the app. */
export async function storeSession(services, user) {
  await startSession(createRuntime(services), await server.createTokens(user));
  services.network.requests.length = 0;
}

/** Starts the whole app against the real server: signed in as `user`, or signed out without one. */
export async function renderApp({ user = undefined, services = createFakeServices() } = {}) {
  if (user) await storeSession(services, user);
  await startProcess(services);

  return {
    services,
    setNetworkMode: (mode) => act(() => services.network.setMode(mode)),
    setLifecycleState: (state) => act(() => services.appLifecycle.setState(state)),
    /** Moves the phone's clock forward. Timers keep their real duration. */
    advanceClock(durationMs) {
      const readPreviousTime = Date.now;
      Date.now = () => readPreviousTime() + durationMs;
    },
    /** The cache is written at most once a second, so wait for it before a restart. */
    waitUntilStored: (text) => waitFor(() => expect(services.storage.readAllValues()).toContain(text)),
    /** Kills the app without warning and starts it again on the same phone. */
    async restart({ whileStopped = () => undefined } = {}) {
      appProcess.abort();
      await screen.unmount();
      await whileStopped();
      await startProcess(services);
    },
  };
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** userEvent would hold each press for 130 ms of real time, and a slow render would make it a long press. */
export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await findButton(name));
}

export async function chooseOption(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function setSwitch(name: string, value: boolean) {
  await fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
}

export async function openTab(name: string) {
  await fireEvent.press(await screen.findByLabelText(name));
}

/** Closes the top screen as the native header's back button or a swipe does. */
export async function pressBack() {
  const topScreen = screen.container.queryAll((element) => 'onDismissed' in element.props).at(-1);
  await fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } });
}

/** Replaces the text of the field that has `label`. */
export async function enterText(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
