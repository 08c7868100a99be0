import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.use({ expectedConsoleError: /net::ERR_/ });

test('finishes a deletion at the next launch when its 204 was lost', async ({ app, page }) => {
  await app.launchApp({ bets: [{ race: '2026-arima-kinen' }] });
  await app.tapControl('Settings', 'tab');
  await app.tapControl(/^Delete account,/);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await app.setAuthSwitches({ shouldDropReply: true });
  await app.tapControl('Delete my account');
  await app.waitForText('Deletion was not confirmed.');
  await app.setAuthSwitches({});

  await page.reload();
  await app.tapControl('Finish deleting');

  await expect(page.getByRole('alert')).toHaveText('Your account and records are deleted.');
});
