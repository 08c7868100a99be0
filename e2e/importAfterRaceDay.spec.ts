import { expect, type Page } from '@playwright/test';

import { createAccount } from './support/accountSteps';
import { type AppDriver, createAppDriver } from './support/appDriver';
import { collectConsoleProblems } from './support/consoleProblems';
import { test as baseTest } from './support/fixtures';

const NOW = '2026-12-27T17:00:00+09:00';

/** The rows: a logged winner, a winner that was settled as lost, and a ticket that was not logged. */
const JRA_FILE = {
  name: '20261227.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    [
      '日付,受付番号,通番,場名,曜日,レース,式別,馬／組番,購入金額,的中／返還,払戻単価,払戻金額,返還金額',
      '20261227,0001,01,中山,日,1,単勝,05,500,的中05,380,1900,0',
      '20261227,0001,02,中山,日,1,複勝,05,1000,的中05,120,1200,0',
      '20261227,0002,01,阪神,日,7,ワイドＢＯＸ,02；06；13,200／600,的中02―06／返還13,450,900,400',
    ].join('\r\n'),
  ),
};

const test = baseTest.extend<{ newPhone: { app: AppDriver; page: Page } }>({
  /** A second browser context, which shares no storage with `page`. */
  newPhone: async ({ browser }, provide) => {
    const page = await browser.newPage();
    const problems = collectConsoleProblems(page);

    await provide({ app: createAppDriver(page), page });

    await page.close();
    expect(problems, 'console errors and warnings').toEqual([]);
  },
});

/** Logs a ¥500 win bet and a ¥1,000 place bet on Nakayama 1R. */
async function logBets(app: AppDriver): Promise<void> {
  await app.tapControl('New bet');
  await app.tapControl(/^Nakayama 1R,/);
  await app.tapControl('+500');
  await app.tapControl('Save and add another');
  await app.tapControl('Place', 'radio');
  await app.tapControl('+1,000');
  await app.tapControl('Save');
}

/** Settles the win bet at ¥1,900 and the place bet as lost, and returns to Home. */
async function settleBets(app: AppDriver, page: Page): Promise<void> {
  await app.tapControl('Home', 'tab');
  await app.tapControl(/^2 bets await results/);
  await app.tapControl('Payout: Nakayama 1R, Win', 'textbox');
  await page.keyboard.type('1900');
  await app.tapControl('Settle all 2 at +400');
  await app.tapControl('Done');
}

/** Imports JRA_FILE from Home with the preselected answers, and returns to Home. */
async function importJraFile(app: AppDriver): Promise<void> {
  await app.pickFiles('Import', JRA_FILE);
  await app.tapControl('Continue');
  await app.tapControl('Import 1 bet');
  await app.tapControl('Done');
}

/** Undoes the last import in About importing, and returns to Home. */
async function undoImport(app: AppDriver): Promise<void> {
  await app.tapControl('Settings', 'tab');
  await app.tapControl(/^About importing,/);
  await app.tapControl('Undo');
  await app.tapControl('Undo import');
  await app.waitForText('Import undone');
  await app.tapControl('Back');
  await app.tapControl('Home', 'tab');
}

test.beforeEach(async ({ app, page }) => {
  await app.launchApp({ bets: [], now: NOW });
  await logBets(app);
  await settleBets(app, page);
  await importJraFile(app);
});

test("JRA's file counts each logged and settled ticket once", async ({ page }) => {
  await expect(page.getByLabel('Profit +2,300, 3 bets')).toBeVisible();
});

test('Undo restores the totals of the settled day', async ({ app, page }) => {
  await undoImport(app);

  await expect(page.getByLabel('Profit +400, 2 bets')).toBeVisible();
});

test('an undone file imports again with the same totals', async ({ app, page }) => {
  await undoImport(app);

  await importJraFile(app);

  await expect(page.getByLabel('Profit +2,300, 3 bets')).toBeVisible();
});

test('an export restores the totals on a new phone', async ({ app, newPhone }) => {
  const filePath = await app.downloadFile('Export');
  await newPhone.app.launchApp({ isSignedIn: false, now: NOW });
  await createAccount(newPhone.app);

  await newPhone.app.pickFiles('Import CSV', filePath);
  await newPhone.app.tapControl('Import 3 bets');
  await newPhone.app.tapControl('Done');

  await expect(newPhone.page.getByLabel('Profit +2,300, 3 bets')).toBeVisible();
  await expect(newPhone.page.getByLabel('Stake ¥1,700', { exact: true })).toBeVisible();
});
