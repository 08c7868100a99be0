import type {
  PublicKeyCredentialCreationOptionsJSON as RegistrationOptions,
  PublicKeyCredentialRequestOptionsJSON as LoginOptions,
} from '@simplewebauthn/server';

import {
  createSoftwarePasskey,
  type FieldOverrides,
  type SoftwarePasskey,
} from './softwarePasskey';

interface SessionBody {
  userId: string;
  token: string;
  expiresAt: string;
}

/** Returns an HTTP client that, unlike the app's, exposes each response as the server sent it. */
export function createTestClient(serverUrl: string) {
  async function sendRequest<Body>(path: string, init?: RequestInit) {
    const response = await fetch(serverUrl + path, init);
    const body = JSON.parse((await response.text()) || 'null') as Body;
    return { status: response.status, headers: response.headers, body };
  }

  function postJson<Body>(path: string, body: unknown = {}) {
    const headers = { 'Content-Type': 'application/json' };
    return sendRequest<Body>(path, { method: 'POST', headers, body: JSON.stringify(body) });
  }

  function sendWithToken(method: string, path: string, token: string) {
    return sendRequest(path, { method, headers: { Authorization: `Bearer ${token}` } });
  }

  async function getRegistrationOptions() {
    return (await postJson<RegistrationOptions>('/auth/register/options')).body;
  }

  async function getLoginOptions() {
    return (await postJson<LoginOptions>('/auth/login/options')).body;
  }

  function verifyRegistration(attestation: unknown) {
    return postJson<SessionBody>('/auth/register/verify', attestation);
  }

  function verifyLogin(assertion: unknown) {
    return postJson<SessionBody>('/auth/login/verify', assertion);
  }

  async function registerPasskey(passkey: SoftwarePasskey, overrides?: FieldOverrides) {
    return verifyRegistration(passkey.createAttestation(await getRegistrationOptions(), overrides));
  }

  async function signIn(passkey: SoftwarePasskey, overrides?: FieldOverrides) {
    return verifyLogin(passkey.createAssertion(await getLoginOptions(), overrides));
  }

  async function createAccount() {
    const passkey = createSoftwarePasskey();
    return { passkey, ...(await registerPasskey(passkey)).body };
  }

  return {
    serverUrl,
    sendRequest,
    postJson,
    getRegistrationOptions,
    getLoginOptions,
    verifyRegistration,
    verifyLogin,
    registerPasskey,
    signIn,
    createAccount,
    refreshSession: (token: string) => sendWithToken('POST', '/auth/refresh', token),
    revokeSession: (token: string) => sendWithToken('POST', '/auth/logout', token),
    deleteAccount: (token: string) => sendWithToken('DELETE', '/account', token),
  };
}
