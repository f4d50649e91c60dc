import '@expo/metro-runtime';
import type { VerifiedSession } from '@corporate-card/core/schemas/sign-in';
import { createRuntime } from '@corporate-card/mobile/src/app/runtime';
import { startSession } from '@corporate-card/mobile/src/session/start-session';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createBrowserServices } from './browser-services';
import { emulateFontScale } from './font-scale';
import { PhoneFrame } from './PhoneFrame';
import { PhoneScreen } from './PhoneScreen';
import { subscribeToPushRelay } from './push-banner';
import './preview.css';

const MAX_PHONE_WIDTH = 500;

if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(PhoneFrame);
} else {
  const fontScale = new URLSearchParams(window.location.search).get('fontScale');
  emulateFontScale(Number(fontScale ?? 1));
  const services = createBrowserServices();
  const pushRelayUrl = process.env.EXPO_PUBLIC_PUSH_RELAY_URL;
  if (pushRelayUrl) subscribeToPushRelay(services.push, pushRelayUrl);
  const storeSession = (tokens: VerifiedSession) => startSession(createRuntime(services), tokens);
  // Screenshot scripts control the fake services and skip the sign-in through these properties.
  Object.assign(window, { services, storeSession });
  registerRootComponent(() => createElement(PhoneScreen, { services }));
}
