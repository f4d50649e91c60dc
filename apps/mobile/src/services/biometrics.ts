export type BiometricMethod = 'faceId' | 'touchId' | 'fingerprint' | 'face';

/** `unavailable`: another prompt cannot succeed, because of a lockout or because the user chose the password. */
export type BiometricResult = 'success' | 'failure' | 'cancelled' | 'unavailable';

export interface BiometricPromptTexts {
  message: string;
  cancelLabel: string;
  passwordLabel: string;
}

export type SecretReadResult =
  { status: 'success'; secret: string } | { status: 'cancelled' | 'unavailable' };

export interface BiometricsService {
  /** Resolves to null unless the user has enrolled biometrics that can protect a keychain entry. */
  getMethod: () => Promise<BiometricMethod | null>;
  authenticate: (texts: BiometricPromptTexts) => Promise<BiometricResult>;
  /** Prompts, and on success stores `secret` in the one entry that only biometrics can read. */
  writeSecret: (secret: string, texts: BiometricPromptTexts) => Promise<BiometricResult>;
  /** Prompts if the entry exists. The system deletes it when the enrolled biometrics change. */
  readSecret: (texts: BiometricPromptTexts) => Promise<SecretReadResult>;
  deleteSecret: () => Promise<void>;
}
