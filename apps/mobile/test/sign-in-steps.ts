import { act, screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp } from './render-app';
import { server } from './test-server';

export async function submitCredentials({ email, password }) {
  await enterText('Work email', email);
  await enterText('Password', password);
  await pressButton('Continue');
}

/** Goes through both sign-in screens with the code from the email. */
export async function signInUser(user) {
  await submitCredentials(user);
  await screen.findByText('Check your email');
  await enterText('Six-digit code', await server.readSignInCode(user));
}

/** Starts the app, signs `user` in and accepts the biometric opt-in, which also stores the device secret. */
export async function renderAppWithLock(user) {
  const app = await renderApp();
  await signInUser(user);
  await pressButton('Use Face ID');
  return app;
}

/** Keeps the next biometric prompt open. Returns the callback that ends it with a result. */
export function suspendNextPrompt(biometrics) {
  const { promise, resolve } = Promise.withResolvers();
  biometrics.nextResults.push(promise);
  return (result) => act(() => resolve(result));
}
