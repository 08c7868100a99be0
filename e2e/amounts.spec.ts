import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { PHONES } from './support/phones';

async function openBetForm(app) {
  await app.launchApp({ bets: [] });
  await app.tapControl('New bet');
  await app.tapControl(/^Tokyo Daishoten/);
}

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

async function typeInField(page, name, text) {
  await getField(page, name).tap();
  await page.keyboard.type(text);
}

async function pressKeys(page, keys) {
  for (const key of keys) {
    await page.keyboard.press(key);
  }
}

function getBetRow(page, text) {
  return page.getByRole('button', { name: text });
}

test('typed digits replace a carried-over stake', async ({ app, page }) => {
  await openBetForm(app);
  await typeInField(page, 'Stake', '600');
  await app.tapControl('Save and add another');
  await app.waitForText('1 bet saved');

  await typeInField(page, 'Stake', '1200');
  await app.tapControl('Save');

  await expect(getBetRow(page, 'Win, stake ¥1,200,')).toBeVisible();
});

test('replacing the 1 of a stake of 1,000 with 2 stores 2,000', async ({ app, page }) => {
  await openBetForm(app);
  await app.tapControl('+1,000');

  await getField(page, 'Stake').tap();
  await pressKeys(page, ['Home', 'Delete', '2']);
  await app.tapControl('Save');

  await expect(getBetRow(page, 'Win, stake ¥2,000,')).toBeVisible();
});

test('replacing the 1 of a payout of 10,500 with 2 stores 20,500', async ({ app, page }) => {
  await app.launchApp({ bets: [{ payoutYen: 10_500 }] });
  await app.tapControl(/^Arima Kinen/);

  await getField(page, 'Payout').tap();
  await pressKeys(page, ['Home', 'ArrowRight', 'Backspace', '2']);
  await app.tapControl('Save');

  await expect(getBetRow(page, 'payout ¥20,500,')).toBeVisible();
});

test('a digit typed after 1,000 is regrouped on leaving the field', async ({ app, page }) => {
  await openBetForm(app);
  await app.tapControl('+1,000');

  await getField(page, 'Stake').tap();
  await pressKeys(page, ['End', '0', 'Tab']);

  await expect(getField(page, 'Stake')).toHaveValue('10,000');
});

for (const name of ['Stake', 'Payout']) {
  test(`${name} keeps every digit typed right after a tap at its start`, async ({ app, page }) => {
    await openBetForm(app);

    await getField(page, name).tap({ position: { x: 1, y: 20 } });
    await pressKeys(page, ['2', '5', '0', '0', 'Tab']);

    await expect(getField(page, name)).toHaveValue('2,500');
  });
}

test('a bet type tapped while "Save and add another" writes stays selected', async ({
  app,
  page,
}) => {
  await openBetForm(app);
  await typeInField(page, 'Stake', '600');
  await app.setControls({ faults: { databaseWrite: 'hang' } });
  await app.tapControl('Save and add another');

  await app.tapControl('Trio', 'radio');
  await app.setControls({ faults: {} });
  await app.waitForText('Saved: Win · ¥600');

  await expect(page.getByRole('radio', { name: 'Trio', exact: true })).toBeChecked();
});

for (const phoneName of ['small', 'medium']) {
  test.describe(`on a ${phoneName} phone`, () => {
    test.use({ phone: PHONES[phoneName] });

    test('a stake retyped after "Multiples of 100" keeps every digit', async ({ app, page }) => {
      await openBetForm(app);
      await typeInField(page, 'Stake', '150');
      await app.tapControl('Save');
      await app.waitForText('Multiples of 100');

      await pressKeys(page, ['End', 'Backspace', 'Backspace', 'Backspace']);
      await page.keyboard.type('1000', { delay: 150 });
      await app.tapControl('Save');

      await expect(getBetRow(page, 'Win, stake ¥1,000,')).toBeVisible();
    });
  });
}
