import type {
  PasskeyCreateRequest,
  PasskeyCreateResult,
  PasskeyGetRequest,
  PasskeyGetResult,
} from 'react-native-passkey';

export type RegistrationOptions = PasskeyCreateRequest;
export type RegistrationCredential = PasskeyCreateResult;
export type LoginOptions = PasskeyGetRequest;
export type LoginCredential = PasskeyGetResult;

/** Runs the platform's passkey ceremonies. Both methods reject only with PasskeyError. */
export interface PasskeyClient {
  isSupported: () => boolean;
  create: (options: RegistrationOptions) => Promise<RegistrationCredential>;
  get: (options: LoginOptions) => Promise<LoginCredential>;
}

export type PasskeyErrorReason = 'cancelled' | 'noCredentials' | 'unsupported' | 'failed';

export class PasskeyError extends Error {
  override readonly name = 'PasskeyError';
  readonly reason: PasskeyErrorReason;

  constructor(reason: PasskeyErrorReason, options?: ErrorOptions) {
    super(`Passkey ceremony ended with reason "${reason}"`, options);
    this.reason = reason;
  }
}
