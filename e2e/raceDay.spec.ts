import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const MAX_TAP_COUNT = 90;

/** Each ticket has another type and stake than the one before, so that no tap is carried over. */
const RACES = [
  {
    name: 'Nakayama 1R',
    tickets: [
      ['Place', '500'],
      ['Trio', '100'],
    ],
  },
  {
    name: 'Hanshin 2R',
    tickets: [
      ['Quinella', '1,000'],
      ['Win', '500'],
    ],
  },
  {
    name: 'Nakayama 3R',
    tickets: [
      ['Exacta', '100'],
      ['Place', '1,000'],
    ],
  },
  {
    name: 'Hanshin 4R',
    tickets: [
      ['Quinella place', '500'],
      ['Trifecta', '100'],
    ],
  },
  {
    name: 'Nakayama 5R',
    tickets: [
      ['Place', '1,000'],
      ['Quinella', '500'],
    ],
  },
  {
    name: 'Hanshin 6R',
    tickets: [
      ['Trio', '100'],
      ['Win', '1,000'],
    ],
  },
  {
    name: 'Nakayama 7R',
    tickets: [
      ['Bracket quinella', '500'],
      ['Exacta', '100'],
    ],
  },
  {
    name: 'Hanshin 8R',
    tickets: [
      ['Quinella', '1,000'],
      ['Trio', '500'],
    ],
  },
  {
    name: 'Nakayama 9R',
    tickets: [
      ['Trifecta', '100'],
      ['Place', '1,000'],
    ],
  },
  {
    name: 'Hanshin 10R',
    tickets: [
      ['Quinella place', '500'],
      ['Win', '100'],
    ],
  },
];

const PAYOUTS = [
  ['Nakayama 1R, Place', '850'],
  ['Hanshin 4R, Trifecta', '4310'],
  ['Nakayama 5R, Quinella', '2600'],
  ['Hanshin 10R, Win', '740'],
];

/** Counts every touch that the page receives, whichever step sends it. */
async function installTapCounter(page) {
  await page.addInitScript(() => {
    globalThis.tapCount = 0;
    addEventListener('pointerdown', () => globalThis.tapCount++, { capture: true });
  });
  return () => page.evaluate(() => globalThis.tapCount);
}

async function enterTicket(app, [betType, stake], saveButtonName) {
  await app.tapControl(betType, 'radio');
  await app.tapControl(`+${stake}`);
  await app.tapControl(saveButtonName);
}

test('a day of 10 races, 20 tickets and 4 payouts takes at most 90 taps', async ({ app, page }) => {
  test.slow();
  const getTapCount = await installTapCounter(page);
  await app.launchApp({ bets: [], now: '2026-12-26T09:00:00+09:00' });

  for (const { name, tickets } of RACES) {
    await app.tapControl('New bet');
    await app.tapControl(new RegExp(`^${name},`));
    await enterTicket(app, tickets[0], 'Save and add another');
    await enterTicket(app, tickets[1], 'Save');
  }
  await app.tapControl('Home', 'tab');
  await app.tapControl(/^20 bets await results/);
  for (const [ticket, payout] of PAYOUTS) {
    await page.getByRole('textbox', { name: `Payout: ${ticket}`, exact: true }).tap();
    await page.keyboard.type(payout);
  }
  await app.tapControl('Settle all 20 at −1,700');
  await app.tapControl('Done');

  await expect(page.getByLabel('Profit −1,700, 20 bets')).toBeVisible();
  // The Bets tab stays mounted after Home, with the same labels.
  await expect(page.getByLabel('Stake ¥10,200', { exact: true }).first()).toBeVisible();
  await expect(page.getByLabel('Payout ¥8,500', { exact: true }).first()).toBeVisible();
  await expect(page.getByText('await results')).toHaveCount(0);
  expect(await getTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
