import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

const FRAME_DURATION_MS = 16;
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

// React reads the time for each component, and the preset's mock would record every call.
performance.now = Date.now;

// The preset requests frames without a delay, so each animation would occupy a core.
globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(Date.now()), FRAME_DURATION_MS);

// Hermes lacks these, so the app must work without them.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'])
  Reflect.deleteProperty(Intl, name);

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
