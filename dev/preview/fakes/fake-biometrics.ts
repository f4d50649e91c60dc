import type {
  BiometricMethod,
  BiometricResult,
  BiometricsService,
} from '@corporate-card/mobile/src/services/biometrics';
import type { KeyValueStorage } from '@corporate-card/mobile/src/services/storage';

const SECRET_KEY = 'biometric-secret';

interface FakeBiometrics extends BiometricsService {
  method: BiometricMethod | null;
  /** The message of each prompt so far. */
  prompts: string[];
  /** The results of the next prompts; a promise keeps its prompt open. Without one, a prompt succeeds. */
  nextResults: (BiometricResult | Promise<BiometricResult>)[];
}

export function createFakeBiometrics(keychain: KeyValueStorage): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    method: 'faceId',
    prompts: [],
    nextResults: [],
    getMethod: () => Promise.resolve(biometrics.method),
    authenticate({ message }) {
      biometrics.prompts.push(message);
      return Promise.resolve(biometrics.nextResults.shift() ?? 'success');
    },
    async writeSecret(secret, texts) {
      const result = await biometrics.authenticate(texts);
      if (result === 'success') keychain.setItem(SECRET_KEY, secret);
      return result;
    },
    async readSecret(texts) {
      const secret = keychain.getItem(SECRET_KEY);
      if (secret === null) return { status: 'unavailable' };
      const result = await biometrics.authenticate(texts);
      if (result === 'success') return { status: 'success', secret };
      return { status: result === 'cancelled' ? 'cancelled' : 'unavailable' };
    },
    deleteSecret() {
      keychain.removeItem(SECRET_KEY);
      return Promise.resolve();
    },
  };
  return biometrics;
}
