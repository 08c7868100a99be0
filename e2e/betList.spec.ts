import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { PHONES } from './support/phones';
import { measureToastGap } from './support/toast';

const OLDEST_ROW = { name: /^Japan Cup/ };

async function scrollToOldestBet(page) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('button', OLDEST_ROW)).toBeInViewport({ timeout: 300 });
  }).toPass();
}

test.beforeEach(async ({ app }) => {
  await app.launchApp({ bets: [{ race: '2026-japan-cup' }, ...Array(200).fill({})] });
  await app.tapControl('Bets', 'tab');
});

test('scrolling loads the pages up to the oldest bet', async ({ page }) => {
  await scrollToOldestBet(page);

  await expect(page.getByRole('heading', { name: 'Sun, Nov 29, 2026' })).toBeInViewport();
});

test('the list keeps its scroll position after an edit on its last page', async ({ app, page }) => {
  await scrollToOldestBet(page);

  await app.tapControl(OLDEST_ROW.name);
  await app.tapControl('+100');
  await app.tapControl('Save');

  await expect(page.getByText('¥1,100 → ¥0')).toBeInViewport();
  await expect(page.getByLabel('Bets 201')).toBeAttached();
});

test('the list keeps its scroll position during a visit to another tab', async ({ app, page }) => {
  await scrollToOldestBet(page);

  await app.tapControl('Settings', 'tab');
  await app.tapControl('Bets', 'tab');

  await expect(page.getByRole('button', OLDEST_ROW)).toBeInViewport();
});

test('a tap on the selected tab scrolls to the top', async ({ app, page }) => {
  await scrollToOldestBet(page);

  await app.tapControl('Bets', 'tab');

  await expect(page.getByLabel('Bets 201')).toBeInViewport();
});

test('the list returns to its top when the filter changes', async ({ app, page }) => {
  await scrollToOldestBet(page);

  await app.tapControl(/^Bet type:/);
  await app.tapControl('Win', 'radio');

  await expect(page.getByLabel('Bets 201')).toBeInViewport();
});

test('a search that is typed key by key narrows the list', async ({ app, page }) => {
  await app.tapControl('Search');

  await page.getByRole('searchbox').pressSequentially('JC 12R', { delay: 60 });

  await expect(page.getByRole('searchbox')).toHaveValue('JC 12R');
  await expect(page.getByLabel('Bets 1', { exact: true })).toBeVisible();
});

test('the toast leaves an edited row at the end of the list uncovered', async ({ app, page }) => {
  await scrollToOldestBet(page);

  await app.tapControl(OLDEST_ROW.name);
  await app.tapControl('+100');
  await app.tapControl('Save');

  const row = page.getByRole('button', { name: /stake ¥1,100/ });
  await expect.poll(() => measureToastGap(page, row)).toBeGreaterThan(0);
});

test.describe('on a small phone', () => {
  test.use({ phone: PHONES.small });

  test('the toast leaves a bet added from the calendar uncovered', async ({ app, page }) => {
    await app.tapControl('Calendar', 'switch');
    await app.tapControl(/^Sat, Dec 26/, 'radio');
    await page.getByText('No bets on this day').waitFor();

    await app.tapControl('Add a bet on this day');
    await app.tapControl(/^Hopeful Stakes/);
    await app.tapControl('+100');
    await app.tapControl('Save');

    const row = page.getByRole('button', { name: /^Hopeful Stakes, Dec 26/ });
    await expect.poll(() => measureToastGap(page, row)).toBeGreaterThan(0);
    await expect(row).toBeInViewport({ ratio: 1 });
  });
});

test('a tap on the "Bet saved" toast opens the bet below it', async ({ app, page }) => {
  await page.getByLabel('Bets 201').waitFor();
  await page
    .getByRole('button', { name: /^Arima Kinen/ })
    .first()
    .tap();
  await app.tapControl('Save');
  const { x, y } = await page.getByRole('alert').boundingBox();
  await page.getByRole('tab', { name: 'Bets' }).tap({ trial: true });

  await page.touchscreen.tap(x, y);

  await expect(page.getByRole('heading', { name: 'Edit bet' })).toBeVisible();
});
