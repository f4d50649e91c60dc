import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

const mockListSize = { x: 0, y: 0, width: 390, height: 844 };

jest.mock('react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings', () => ({
  installUIRuntimeBindings: () => undefined,
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
// Testing Library recognizes a switch only by the name of iOS's native component.
jest.mock('react-native/Libraries/Components/Switch/AndroidSwitchNativeComponent', () => ({
  __esModule: true,
  default: (props) => require('react').createElement('RCTSwitch', { ...props, value: props.on }),
  Commands: { setNativeValue: () => undefined },
}));
// Nothing is laid out here, so FlashList gets the sizes of a phone's list and of its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => mockListSize,
  measureFirstChildLayout: () => mockListSize,
  measureItemLayout: () => ({ ...mockListSize, height: 64 }),
}));

Object.assign(globalThis, globalThis.nodeGlobals);

// Hermes lacks these, so the app must work without them.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'])
  Reflect.deleteProperty(Intl, name);

// The query cache's garbage collection timers must not keep the worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (interval) => clearInterval(interval),
});

configure({ asyncUtilTimeout: 20_000 });

let consoleSpies = [];

beforeEach(() => {
  // Responses of the real server arrive at any time, so React must not expect every update inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

afterEach(() => {
  const warnings = consoleSpies.flatMap((spy) => spy.mock.calls);
  for (const spy of consoleSpies) spy.mockRestore();
  expect(warnings).toEqual([]);
});
