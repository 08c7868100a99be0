import { screen } from '@testing-library/react-native';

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
