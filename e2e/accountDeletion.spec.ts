import { expect } from '@playwright/test';

import { submitDeletion } from './support/accountSteps';
import { test } from './support/fixtures';

test.use({ expectedConsoleError: /net::ERR_/ });

test('finishes a deletion at the next launch when its 204 was lost', async ({ app, page }) => {
  await app.launchApp({ bets: [{ race: '2026-arima-kinen' }] });
  await app.waitForText('Arima Kinen');
  await app.setAuthSwitches({ shouldDropReply: true });
  await submitDeletion(app, page);
  await app.waitForText('Deletion was not confirmed.');
  await app.setAuthSwitches({});

  await page.reload();
  await app.tapControl('Finish deleting');

  await expect(page.getByRole('alert')).toHaveText('Your account and records are deleted.');
});
