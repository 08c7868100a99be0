import { screen } from '@testing-library/react-native';

import { renderBetForm, renderFormOfBet, saveAndReadBet } from '@test/screens/betFormActions';
import { fillField, pressButton, selectOption } from '@test/screens/userActions';

async function renderFormOfType(betTypeName) {
  const app = await renderBetForm();
  await pressButton(app.user, 'WIN5 and others');
  await selectOption(app.user, betTypeName);
  await pressButton(app.user, '+100');
  return app;
}

it('offers eight bet types until the others are opened', async () => {
  await renderBetForm();

  expect(screen.getAllByRole('radio')).toHaveLength(8);
});

it('shows the extra type of an edited bet', async () => {
  await renderFormOfBet({ betType: 'bracket_exacta' });

  expect(screen.getByRole('radio', { name: 'Bracket exacta' })).toBeChecked();
});

it('says that WIN5 is saved under the date', async () => {
  await renderFormOfType('WIN5');

  expect(screen.getByText('Saved under this date, not a race')).toBeOnTheScreen();
});

it('stores WIN5 on the whole day of the course other', async () => {
  const app = await renderFormOfType('WIN5');

  const { race } = await saveAndReadBet(app);

  expect(race).toMatchObject({ date: '2026-12-27', courseId: 'other', name: { en: 'Whole day' } });
});

it('finishes after a WIN5 ticket without asking', async () => {
  const { user } = await renderFormOfType('WIN5');
  await pressButton(user, 'Save and add another');

  await pressButton(user, 'Done');

  expect(await screen.findByLabelText('Bets 1')).toBeOnTheScreen();
});

it('shows an empty form on the chosen race after a WIN5 ticket', async () => {
  const { user } = await renderFormOfType('WIN5');

  await pressButton(user, 'Save and add another');

  expect(await screen.findByText('Arima Kinen')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stake')).toHaveDisplayValue('');
});

it('stores Other on the chosen race', async () => {
  const app = await renderFormOfType('Other');

  expect(await saveAndReadBet(app)).toMatchObject({
    betType: 'other',
    race: { id: '2026-arima-kinen' },
  });
});

it('stores the selection of WIN5 as text', async () => {
  const app = await renderFormOfType('WIN5');

  await fillField(app.user, 'Selection', '3-7,9-1-12-5');

  expect((await saveAndReadBet(app)).selection).toEqual({ method: 'text', text: '3-7,9-1-12-5' });
});

it('rejects a selection of 2,001 characters', async () => {
  const { user } = await renderFormOfType('Other');

  await fillField(user, 'Selection', 'a'.repeat(2001));
  await pressButton(user, 'Save');

  expect(await screen.findByRole('alert', { name: 'At most 2000 characters' })).toBeOnTheScreen();
});
