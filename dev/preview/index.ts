import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createBrowserServices } from './browser-services';
import { PhoneFrame } from './PhoneFrame';
import { PhoneScreen } from './PhoneScreen';

const MAX_PHONE_WIDTH = 500;

if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(PhoneFrame);
} else {
  const services = createBrowserServices();
  // Screenshot scripts control the fake services through this property.
  Object.assign(window, { services });
  registerRootComponent(() => createElement(PhoneScreen, { services }));
}
