import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const ARIMA_KINEN_ROW = {
  name: 'Arima Kinen, Dec 27, Win, stake ¥1,000, payout ¥2,500, profit +1,500',
};

async function saveArimaKinenBet(app, page) {
  await app.tapControl('New bet');
  await app.tapControl(/^Race date:/);
  await app.tapControl('Sun, Dec 27, 2026');
  await app.tapControl(/^Arima Kinen, G1/);
  await app.tapControl('+1,000');
  await page.getByRole('textbox', { name: 'Payout' }).tap();
  await page.keyboard.type('2500', { delay: 50 });
  await app.tapControl('Save');
}

test('a newcomer creates an account, logs a bet and sees it in Bets, Home and Analysis', async ({
  app,
  page,
}) => {
  await app.launchApp({ isSignedIn: false });
  await app.tapControl('Create account');
  await app.tapControl(/^Hanasa /);
  await app.waitForText('No bets yet');

  await saveArimaKinenBet(app, page);

  await expect(page.getByRole('button', ARIMA_KINEN_ROW)).toBeVisible();
  await app.tapControl('Home', 'tab');
  await expect(page.getByLabel('Profit +1,500, 1 bet')).toBeVisible();
  await app.tapControl('Analysis', 'tab');
  await expect(page.getByLabel(/It ends at \+1,500 after 1 bet/)).toBeVisible();
});

test('a saved bet is still there after a relaunch', async ({ app, page }) => {
  await app.launchApp({ bets: [] });
  await saveArimaKinenBet(app, page);
  await app.waitForText('Bet saved');

  await page.reload();

  await expect(page.getByRole('button', ARIMA_KINEN_ROW)).toBeVisible();
});

test('Bets scrolls to a saved bet that is below the first screen', async ({ app, page }) => {
  await app.launchApp({ bets: Array(40).fill({ race: '2026-tokyo-daishoten' }) });

  await saveArimaKinenBet(app, page);

  await expect(page.getByRole('button', ARIMA_KINEN_ROW)).toBeInViewport();
});

test('scrolling Bets loads the pages up to the oldest bet', async ({ app, page }) => {
  await app.launchApp({ bets: [{ race: '2026-japan-cup' }, ...Array(130).fill({})] });
  await app.tapControl('Bets', 'tab');
  await page.mouse.move(200, 500);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('button', { name: /^Japan Cup/ })).toBeInViewport({ timeout: 300 });
  }).toPass();
});
