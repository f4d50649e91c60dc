export async function submitCredentials(phone, { email, password }) {
  await phone.fill('signIn:email', email);
  await phone.fill('signIn:password', password);
  await phone.press('general:continue');
}

export async function signInWithCode(phone, devConsole, user) {
  await submitCredentials(phone, user);
  await phone.waitForText('signIn:code.title');
  await phone.fill('signIn:code.label', await devConsole.readSignInCode(user));
}
