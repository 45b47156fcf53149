export type BiometricMethod = 'Face ID' | 'Touch ID' | 'Fingerprint or face';

/** Neither call rejects, and the phone's passcode never stands in. */
export type Biometrics = {
  /** What the phone has set up, if anything. */
  method: () => Promise<BiometricMethod | null>;
  /** Prompts, and tells whether the user was recognised. */
  recognise: (reason: string) => Promise<boolean>;
};
