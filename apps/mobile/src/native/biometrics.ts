import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type {
  BiometricMethod,
  BiometricPromptTexts,
  BiometricResult,
  BiometricsService,
  SecretReadResult,
} from '../services/biometrics';

const SECRET_KEY = 'device-secret.v1';
// An entry that requires authentication must not share its keychain service with entries that do not.
const KEYCHAIN_OPTIONS = {
  keychainService: 'biometric',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

const ERROR_RESULTS: Partial<Record<LocalAuthentication.LocalAuthenticationError, BiometricResult>> = {
  authentication_failed: 'failure',
  timeout: 'failure',
  unable_to_process: 'failure',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_cancel: 'cancelled',
};

/** SecureStore reports a cancelled prompt in the error's message only, on both platforms. */
function classifyKeychainError(error: unknown): 'cancelled' | 'unavailable' {
  return error instanceof Error && error.message.includes('User canceled') ? 'cancelled' : 'unavailable';
}

async function getMethod(): Promise<BiometricMethod | null> {
  if (!SecureStore.canUseBiometricAuthentication()) return null;
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  const hasFingerprint = types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT);
  if (Platform.OS === 'ios') return hasFingerprint ? 'touchId' : 'faceId';
  return hasFingerprint ? 'fingerprint' : 'face';
}

async function authenticateUser(texts: BiometricPromptTexts): Promise<BiometricResult> {
  const result = await LocalAuthentication.authenticateAsync({
    promptMessage: texts.message,
    cancelLabel: texts.cancelLabel,
    fallbackLabel: texts.passwordLabel,
    // The fallback is the account's password, not the device's passcode.
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'strong',
  });
  return result.success ? 'success' : (ERROR_RESULTS[result.error] ?? 'unavailable');
}

function deleteSecret(): Promise<void> {
  return SecureStore.deleteItemAsync(SECRET_KEY, KEYCHAIN_OPTIONS);
}

async function writeSecret(secret: string, texts: BiometricPromptTexts): Promise<BiometricResult> {
  try {
    await deleteSecret();
    // Android prompts when it encrypts the entry. iOS creates an entry without a prompt.
    const result = Platform.OS === 'ios' ? await authenticateUser(texts) : 'success';
    if (result !== 'success') return result;
    await SecureStore.setItemAsync(SECRET_KEY, secret, {
      ...KEYCHAIN_OPTIONS,
      authenticationPrompt: texts.message,
    });
    return 'success';
  } catch (error) {
    return classifyKeychainError(error);
  }
}

async function readSecret(texts: BiometricPromptTexts): Promise<SecretReadResult> {
  try {
    const secret = await SecureStore.getItemAsync(SECRET_KEY, {
      ...KEYCHAIN_OPTIONS,
      authenticationPrompt: texts.message,
    });
    return secret === null ? { status: 'unavailable' } : { status: 'success', secret };
  } catch (error) {
    return { status: classifyKeychainError(error) };
  }
}

export const biometrics: BiometricsService = {
  getMethod,
  authenticate: authenticateUser,
  writeSecret,
  readSecret,
  deleteSecret,
};
