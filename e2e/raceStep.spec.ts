import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('opens the bet form of an ordinary race with two taps from Home', async ({ app, page }) => {
  await app.launchApp({ bets: [], now: '2026-12-27T12:00:00+09:00' });

  await app.tapControl('New bet');
  await app.tapControl('Hanshin 5R, Jump 2,970 m');

  await expect(page.getByRole('button', { name: 'Edit race' })).toContainText('Hanshin 5R');
});

test('takes the course and the number from a name that is typed key by key', async ({
  app,
  page,
}) => {
  await app.launchApp({ bets: [], now: '2026-12-27T12:00:00+09:00' });
  await app.tapControl('New bet');
  await app.tapControl('Race not listed');

  await page.getByRole('textbox', { name: 'Race name' }).pressSequentially('京都10R');
  await page.getByRole('textbox', { name: 'Distance' }).pressSequentially('1800');
  await app.tapControl('Continue');

  await expect(page.getByRole('button', { name: 'Edit race' })).toContainText(/Kyoto 10R.*1,800/);
});
