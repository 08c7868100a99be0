import { screen } from '@testing-library/react-native';

import type { TestServices } from '@test/services/testServices';
import { createApiError } from '@test/services/testSessions';

import type { User } from './renderApp';
import { fillField, openTab, pressButton } from './userActions';

/** Goes from any tab to Settings, and presses the row with title. */
export async function openSetting(user: User, title: string): Promise<void> {
  await openTab(user, 'Settings');
  await pressButton(user, new RegExp(`^${title},`));
}

/** Signs out from any tab, and waits for Sign-in. */
export async function signOut(user: User): Promise<void> {
  await openSetting(user, 'Sign out');
  await user.press(screen.getByLabelText('Sign out'));
  await screen.findByRole('button', { name: 'Continue with passkey' });
}

/** Goes from any tab to Delete account, types DELETE and submits. */
export async function submitDeletion(user: User): Promise<void> {
  await openSetting(user, 'Delete account');
  await fillField(user, 'Type DELETE to confirm', 'DELETE');
  await pressButton(user, 'Delete my account');
}

/** Makes the passkey belong to userId, and the server respond as if that account were deleted. */
export function mockDeletedAccount(services: TestServices, userId = 'user-1'): void {
  const userHandle = Buffer.from(userId).toString('base64url');
  const response = { userHandle, authenticatorData: '', clientDataJSON: '', signature: '' };
  services.passkeyClient.get.mockResolvedValue({ id: 'credential-1', response });
  services.authApi.refreshSession.mockRejectedValue(createApiError('invalidSession'));
  services.authApi.verifyLogin.mockRejectedValue(createApiError('unknownCredential'));
}
