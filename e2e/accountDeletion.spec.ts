import { expect } from '@playwright/test';

import { signIn, signOut, submitDeletion } from './support/accountSteps';
import { test } from './support/fixtures';

const DELETED_MESSAGE = 'Your account and records are deleted.';

test.use({ expectedConsoleError: /net::ERR_|404/ });

test.describe('after a deletion whose 204 was lost', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launchApp({ bets: [{ race: '2026-arima-kinen' }] });
    await app.waitForText('Arima Kinen');
    await app.setAuthSwitches({ shouldDropReply: true });
    await submitDeletion(app, page);
    await app.waitForText('Deletion was not confirmed.');
    await app.setAuthSwitches({});
  });

  test('"Try again" finishes it', async ({ app, page }) => {
    await app.tapControl('Try again');

    await expect(page.getByText(DELETED_MESSAGE)).toBeVisible();
  });

  test('the passkey erases the records after DELETE is typed', async ({ app, page }) => {
    await page.reload();
    await signOut(app);
    await signIn(app, /^Demo account/);

    await page.getByLabel('To erase them, type DELETE').pressSequentially('DELETE');
    await app.tapControl('Erase these records');

    await expect(page.getByText(DELETED_MESSAGE)).toBeVisible();
  });
});
