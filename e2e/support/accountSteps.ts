import type { Page } from '@playwright/test';

import type { AppDriver } from './appDriver';

/** Goes from Sign-in to the empty Home of a new account. */
export async function createAccount(
  app: AppDriver,
  { hasOtherRecords = false } = {},
): Promise<void> {
  await app.tapControl('Create account');
  if (hasOtherRecords) {
    await app.tapControl('Create a new account');
  }
  await app.tapControl(/Save this passkey/);
  await app.waitForText('No bets yet');
}

export async function signIn(app: AppDriver, passkeyName: RegExp): Promise<void> {
  await app.tapControl('Continue with passkey');
  await app.tapControl(passkeyName);
}

export async function signOut(app: AppDriver): Promise<void> {
  await app.tapControl('Settings', 'tab');
  await app.tapControl(/^Sign out,/);
  await app.tapControl('Sign out');
  await app.waitForText('Continue with passkey');
}

/** Goes from any tab to Delete account, types DELETE and submits. */
export async function submitDeletion(app: AppDriver, page: Page): Promise<void> {
  await app.tapControl('Settings', 'tab');
  await app.tapControl(/^Delete account,/);
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await app.tapControl('Delete my account');
}
