import { expect, type Locator, type Page } from '@playwright/test';

import { createCsv } from '@test/csv/csvPipeline';

import type { AppDriver } from './support/appDriver';
import { test } from './support/fixtures';

/**
 * Taps firstControl, and then secondControl at the same point, with timestamps intervalMs apart.
 * However slow the machine is, the second tap waits until secondControl can receive it.
 */
async function tapTwice(firstControl: Locator, secondControl: Locator, intervalMs: number) {
  const page = firstControl.page();
  const session = await page.context().newCDPSession(page);
  await firstControl.tap({ trial: true });
  const { x, y, width, height } = await firstControl.boundingBox();
  const point = { x: x + width - 40, y: y + height / 2 };
  // In the future, so that the pair forms no double tap with an earlier tap.
  const startTimeMs = Date.now() + 1000;

  async function tapPoint(timeMs: number) {
    const timestamp = timeMs / 1000;
    const eventName = 'Input.dispatchTouchEvent';
    await session.send(eventName, { type: 'touchStart', touchPoints: [point], timestamp });
    await session.send(eventName, { type: 'touchEnd', touchPoints: [], timestamp });
  }

  await tapPoint(startTimeMs);
  await secondControl.tap({ trial: true });
  await tapPoint(startTimeMs + intervalMs);
}

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

test.describe("on the import's Continue", () => {
  async function tapContinueTwice(app: AppDriver, page: Page, intervalMs: number) {
    await app.launchApp({ bets: [], now: '2027-01-11T18:00:00+09:00' });
    const buffer = Buffer.from(createCsv('2027-01-11,京都,11R,win,100,0,'));
    await app.pickFiles('Import CSV', { name: 'bets.csv', mimeType: 'text/csv', buffer });
    await tapTwice(getButton(page, 'Continue'), getButton(page, 'Import 1 bet'), intervalMs);
  }

  test('two taps 200 ms apart stop at the preview', async ({ app, page }) => {
    await tapContinueTwice(app, page, 200);

    await expect(getButton(page, 'Import 1 bet')).toBeEnabled();
    await page.reload();
    await app.waitForText('No bets yet');
  });

  test('two taps 500 ms apart import the file', async ({ app, page }) => {
    await tapContinueTwice(app, page, 500);

    await app.waitForText('1 bet imported');
  });
});

test.describe('on Sign out', () => {
  async function tapSignOutTwice(app: AppDriver, page: Page, intervalMs: number) {
    await app.launchApp({ bets: [] });
    await app.tapControl('Settings', 'tab');
    await app.tapControl(/^Sign out,/);
    const signInButton = getButton(page, 'Continue with passkey');
    await tapTwice(getButton(page, 'Sign out'), signInButton, intervalMs);
  }

  test('two taps 200 ms apart open no passkey sheet', async ({ app, page }) => {
    await tapSignOutTwice(app, page, 200);

    await app.tapControl('Create account');

    await expect(getButton(page, 'Create a new account')).toBeVisible();
  });

  test('two taps 500 ms apart open the passkey sheet', async ({ app, page }) => {
    await tapSignOutTwice(app, page, 500);

    await app.waitForText('Choose a passkey');
  });
});

test('a double tap on Save does not press the tab that appears below it', async ({ app, page }) => {
  await app.launchApp({ bets: [{}] });
  await app.tapControl(/^Arima Kinen/);

  await tapTwice(getButton(page, 'Save'), page.getByRole('tab', { name: 'Settings' }), 200);

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('both taps of a double tap on +100 count', async ({ app, page }) => {
  await app.launchApp({ bets: [{ stakeYen: 500 }] });
  await app.tapControl(/^Arima Kinen/);

  await tapTwice(getButton(page, '+100'), getButton(page, '+100'), 200);

  await expect(page.getByRole('textbox', { name: 'Stake' })).toHaveValue('700');
});
