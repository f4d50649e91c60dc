import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from './render-app';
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
