import { expect } from '@playwright/test';

import { createAccount, signOut } from './support/accountSteps';
import { test } from './support/fixtures';

test('an export restores the totals in a new account', async ({ app, page }) => {
  await app.launchApp({
    bets: [
      { stakeYen: 1000, payoutYen: 2500, note: '-4kg, 次走も🐎' },
      { race: { raceNumber: 9 }, stakeYen: 300 },
    ],
  });
  const filePath = await app.downloadFile('Export');
  await signOut(app);
  await createAccount(app, { hasOtherRecords: true });

  await app.pickFiles('Import CSV', filePath);
  await app.tapControl('Import 2 bets');
  await app.tapControl('Done');

  await expect(page.getByText('+1,200').first()).toBeVisible();
  await expect(page.getByText('-4kg, 次走も🐎')).toBeVisible();
});

test('Undo restores a bet that an import settled', async ({ app, page }) => {
  await app.launchApp({ bets: [{ isPending: true }] });
  const buffer = Buffer.from(
    'date,course,race,type,stake,payout\n2026-12-27,中山,11R,win,1000,2500',
  );
  await app.pickFiles(/^Import/, { name: 'bets.csv', mimeType: 'text/csv', buffer });
  await app.tapControl('Continue');
  await app.tapControl('Update 1 bet');

  await app.tapControl('Undo');
  await app.waitForText('Import undone');
  await app.tapControl('Done');

  await expect(page.getByRole('button', { name: /^Arima Kinen.*Pending/ })).toBeVisible();
});

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("a row with today's date in Japan is valid and keeps its date", async ({ app, page }) => {
    await app.launchApp({ bets: [], now: '2027-01-01T08:30:00+09:00' });
    const buffer = Buffer.from('date,course,race,type,stake,payout\n2027-01-01,川崎,1R,win,100,0');

    await app.pickFiles('Import CSV', { name: 'bets.csv', mimeType: 'text/csv', buffer });
    await app.tapControl('Import 1 bet');
    await app.tapControl('Done');

    await expect(page.getByRole('button', { name: /^Kawasaki 1R, Jan 1\b/ })).toBeVisible();
  });
});
