import { expect } from '@playwright/test';

import { createAccount, signIn, signOut, submitDeletion } from './support/accountSteps';
import { createAppDriver } from './support/appDriver';
import { test } from './support/fixtures';

const OTHER_TAB_HEADING = { name: 'Hanasa is open in another tab' };

test('opens the demo account with its sample bets', async ({ app, page }) => {
  await app.launchApp({ isSignedIn: false });

  await signIn(app, /^Demo account/);

  await expect(page.getByText('1,200 bets')).toBeVisible();
});

test('offers a new demo account after the first is deleted', async ({ app, page }) => {
  await app.launchApp();
  await submitDeletion(app, page);

  await signIn(app, /^Demo account/);

  await expect(page.getByText('1,200 bets')).toBeVisible();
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

test.describe('in a second tab', () => {
  let secondPage;

  test.beforeEach(async ({ app, context }) => {
    await app.launchApp({ bets: [{ note: 'From the first tab' }] });
    await app.waitForText('From the first tab');
    secondPage = await context.newPage();
    await createAppDriver(secondPage).launchApp();
  });

  test('says that another tab is open', async () => {
    await expect(secondPage.getByRole('heading', OTHER_TAB_HEADING)).toBeVisible();
  });

  test('opens the records when the first tab closes', async ({ page }) => {
    await secondPage.getByRole('heading', OTHER_TAB_HEADING).waitFor();

    await page.close();

    await expect(secondPage.getByText('From the first tab')).toBeVisible();
  });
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
