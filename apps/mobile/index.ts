import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app/App';
import { createNativeServices } from './src/native/native-services';

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
