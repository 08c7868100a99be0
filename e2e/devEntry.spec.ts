import { expect } from '@playwright/test';

import { createAccount, signIn, signOut } from './support/accountSteps';
import { test } from './support/fixtures';

test('opens the demo account with its sample bets', async ({ app, page }) => {
  await app.launchApp({ isSignedIn: false });

  await signIn(app, /^Demo account/);

  await expect(page.getByText('300 bets')).toBeVisible();
});

test('offers a new demo account after the first is deleted', async ({ app, page }) => {
  await app.launchApp();
  await app.tapControl('Settings', 'tab');
  await app.tapControl(/^Delete account/);
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await app.tapControl('Delete my account');

  await signIn(app, /^Demo account/);

  await expect(page.getByText('300 bets')).toBeVisible();
});

test('signs in with a created passkey after a relaunch', async ({ app, page }) => {
  await app.launchApp({ isSignedIn: false });
  await createAccount(app);
  await signOut(app);
  await page.reload();

  await signIn(app, /Created on this device/);

  await expect(page.getByText('No bets yet')).toBeVisible();
});

test("opens a sixth account despite the browser's limit on database files", async ({
  app,
  page,
}) => {
  test.slow();
  await app.launchApp({ bets: [] });

  for (let accountCount = 1; accountCount < 6; accountCount++) {
    await signOut(app);
    await createAccount(app, { hasOtherRecords: true });
  }

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('reads a downloaded export back through the file dialog', async ({ app, page }) => {
  await app.launchApp({ bets: [{ stakeYen: 100 }, { stakeYen: 200 }] });
  const downloadPromise = page.waitForEvent('download');
  await app.tapControl('Export');
  const exportPath = await (await downloadPromise).path();

  const fileChooserPromise = page.waitForEvent('filechooser');
  await app.tapControl('Import');
  await (await fileChooserPromise).setFiles(exportPath);

  await expect(page.getByText('2 rows are already in your records')).toBeVisible();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1393, height: 900 }, isMobile: false });

  test('keeps a sheet inside the phone frame', async ({ app, page }) => {
    await app.launchApp({ isSignedIn: false });

    await app.tapControl('Continue with passkey');

    expect(await page.getByRole('dialog').boundingBox()).toEqual({
      x: 500,
      y: 24,
      width: 393,
      height: 852,
    });
  });
});
