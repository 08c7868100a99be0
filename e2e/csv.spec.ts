import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('an export restores the totals in a new account', async ({ app, page }) => {
  await app.launchApp({
    bets: [
      { stakeYen: 1000, payoutYen: 2500, note: '-4kg, 次走も🐎' },
      { race: { raceNumber: 9 }, stakeYen: 300 },
    ],
  });
  const download = page.waitForEvent('download');
  await app.tapControl('Export');
  const filePath = await (await download).path();

  await app.tapControl('Settings', 'tab');
  await app.tapControl(/^Sign out/);
  await app.tapControl('Sign out');
  await app.tapControl('Create account');
  await app.tapControl('Create a new account');
  await app.tapControl(/^Hanasa /);

  const chooser = page.waitForEvent('filechooser');
  await app.tapControl('Import CSV');
  await (await chooser).setFiles(filePath);
  await app.tapControl('Import 2 bets');
  await app.tapControl('Done');

  await expect(page.getByText('+1,200').first()).toBeVisible();
  await expect(page.getByText('-4kg, 次走も🐎')).toBeVisible();
});

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("a row with today's date in Japan is valid and keeps its date", async ({ app, page }) => {
    await app.launchApp({ bets: [], now: '2027-01-01T08:30:00+09:00' });
    const buffer = Buffer.from('date,course,race,type,stake,payout\n2027-01-01,川崎,1R,win,100,0');

    const chooser = page.waitForEvent('filechooser');
    await app.tapControl('Import CSV');
    await (await chooser).setFiles({ name: 'bets.csv', mimeType: 'text/csv', buffer });
    await app.tapControl('Import 1 bet');
    await app.tapControl('Done');

    await expect(page.getByRole('button', { name: /^Kawasaki 1R, Jan 1\b/ })).toBeVisible();
  });
});
