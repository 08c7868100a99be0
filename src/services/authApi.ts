import type {
  LoginCredential,
  LoginOptions,
  RegistrationCredential,
  RegistrationOptions,
} from './passkeyClient';

export interface Session {
  userId: string;
  token: string;
  /** Milliseconds since the Unix epoch. */
  expiresAtMs: number;
}

/** The sign-in server. Every method rejects only with AuthApiError. */
export interface AuthApi {
  getRegistrationOptions: () => Promise<RegistrationOptions>;
  verifyRegistration: (credential: RegistrationCredential) => Promise<Session>;
  getLoginOptions: () => Promise<LoginOptions>;
  verifyLogin: (credential: LoginCredential) => Promise<Session>;
  /** Extends the session. The token stays the same, so a lost response is harmless. */
  refreshSession: (token: string) => Promise<Session>;
  revokeSession: (token: string) => Promise<void>;
  /** Resolves only on status 204. */
  deleteAccount: (token: string) => Promise<void>;
}

export type AuthApiErrorReason =
  /** The server's own 401: the token is expired, revoked or unknown. */
  | 'invalidSession'
  /** The server has no account for the passkey. */
  | 'unknownCredential'
  | 'timeout'
  /** Any other failure: no connection, another 4xx, a 5xx, or a response that is not the server's. */
  | 'unavailable';

export class AuthApiError extends Error {
  override readonly name = 'AuthApiError';
  readonly reason: AuthApiErrorReason;

  constructor(reason: AuthApiErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}
