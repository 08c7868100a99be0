import { expect } from '@playwright/test';

import { createAccount } from './support/accountSteps';
import { test } from './support/fixtures';
import { PHONES } from './support/phones';

const ARIMA_KINEN_ROW = {
  name: /^Arima Kinen, Dec 27, Win, stake ¥1,000, payout ¥2,500, profit \+1,500/,
};

async function saveArimaKinenBet(app, page) {
  await app.tapControl('New bet');
  await app.tapControl(/^Race date:/);
  await app.tapControl('Sun, Dec 27, 2026');
  await app.tapControl(/^Arima Kinen, G1/);
  await app.tapControl('+1,000');
  await page.getByRole('textbox', { name: 'Payout' }).fill('2500');
  await app.tapControl('Save');
}

test('a newcomer creates an account, logs a bet and sees it in Bets, Home and Analysis', async ({
  app,
  page,
}) => {
  await app.launchApp({ isSignedIn: false });
  await createAccount(app);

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

test('Bets scrolls a saved bet at the end of the list clear of the tab bar', async ({
  app,
  page,
}) => {
  await app.launchApp({ bets: Array(40).fill({ race: '2026-tokyo-daishoten' }) });

  await saveArimaKinenBet(app, page);

  await expect(async () => {
    const row = await page.getByRole('button', ARIMA_KINEN_ROW).boundingBox();
    const tabBar = await page.getByRole('tablist').boundingBox();
    expect(row.y + row.height).toBeLessThan(tabBar.y);
  }).toPass();
});

test.describe('on a small phone', () => {
  test.use({ phone: PHONES.small });

  test('"Save and add another" scrolls the form back to its top', async ({ app, page }) => {
    await app.launchApp({ bets: [] });
    await app.tapControl('New bet');
    await app.tapControl(/^Tokyo Daishoten/);
    await app.tapControl('+1,000');
    await page.getByRole('textbox', { name: 'Note' }).fill('Good draw');

    await app.tapControl('Save and add another');

    await expect(page.getByText('Saved: Win · ¥1,000')).toBeInViewport({ ratio: 1 });
  });

  test('Continue scrolls to the error of the first invalid field', async ({ app, page }) => {
    await app.launchApp({ bets: [] });
    await app.tapControl('New bet');
    await app.tapControl('Race not listed');
    await page.getByRole('textbox', { name: 'Distance' }).fill('50');
    await page.getByText('Racecourse', { exact: true }).scrollIntoViewIfNeeded();

    await app.tapControl('Continue');

    await expect(page.getByText('Enter 200 m to 5,000 m')).toBeInViewport({ ratio: 1 });
  });

  test('"Race not listed" stays on screen on a day with three meetings', async ({ app, page }) => {
    await app.launchApp({ bets: [], now: '2026-05-03T12:00:00+09:00' });

    await app.tapControl('New bet');
    await app.waitForText('12R');

    await expect(page.getByText('Race not listed')).toBeInViewport({ ratio: 1 });
  });

  test('the count stays on screen beside the last grid of a formation', async ({ app, page }) => {
    await app.launchApp({ bets: [{ betType: 'trifecta' }] });
    await app.tapControl(/^Arima Kinen/);
    await app.tapControl(/^Horses:/);
    await app.tapControl('Formation', 'radio');

    for (const name of ['1st: 1', '2nd: 2', '3rd: 17', '3rd: 18']) {
      await app.tapControl(name, 'checkbox');
    }

    await expect(page.getByText('2 combinations')).toBeInViewport({ ratio: 1 });
  });
});
