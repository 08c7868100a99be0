import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { PHONES } from './support/phones';
import { measureToastGap } from './support/toast';

for (const language of ['en', 'ja'] as const) {
  test.describe(() => {
    test.use({ phone: PHONES.small, language });

    test(`the empty Home shows Add bet above the tab bar at 320 × 568 in ${language}`, async ({
      app,
      page,
      t,
    }) => {
      await app.launchApp({ bets: [] });

      const button = await page
        .getByRole('button', { name: t('common.actions.addBet'), exact: true })
        .boundingBox();
      const tab = await page.getByRole('tab', { name: t('common.tabs.Home') }).boundingBox();

      expect(button.y + button.height).toBeLessThan(tab.y);
    });
  });
}

test('the toast leaves a bet that was edited from Home uncovered', async ({ app, page }) => {
  await app.launchApp({ bets: [{ race: '2026-japan-cup' }, ...Array(4).fill({})] });

  await app.tapControl(/^Japan Cup/);
  await app.tapControl('+100');
  await app.tapControl('Save');

  const row = page.getByRole('button', { name: /stake ¥1,100/ });
  await expect.poll(() => measureToastGap(page, row)).toBeGreaterThan(0);
});
