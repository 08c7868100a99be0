import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { PHONES } from './support/phones';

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
