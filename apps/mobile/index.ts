import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/app/App';
import { createNativeServices } from './src/native/native-services';

const app = createElement(App, { services: createNativeServices() });

registerRootComponent(() => createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, app));
