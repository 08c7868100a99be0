import { screen } from '@testing-library/react-native';

import { getTotals } from '@/database/totalsQueries';
import { renderBetForm, saveAndReadBet } from '@test/screens/betFormActions';
import { advanceTime } from '@test/screens/renderApp';
import { fillField, pressButton, selectOption } from '@test/screens/userActions';

async function saveFirstTicket() {
  const app = await renderBetForm();
  await selectOption(app.user, 'Exacta');
  await fillField(app.user, 'Stake', '500');
  await fillField(app.user, 'Payout', '900');
  await fillField(app.user, 'Note', '3-7');
  await pressButton(app.user, 'Save and add another');
  await screen.findByRole('button', { name: 'Saved' });
  return app;
}

it('keeps the race, bet type and stake', async () => {
  await saveFirstTicket();

  expect(screen.getByText('Arima Kinen')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Exacta' })).toBeChecked();
  expect(screen.getByLabelText('Stake')).toHaveDisplayValue('500');
});

it('clears the payout and note', async () => {
  await saveFirstTicket();

  expect(screen.getByLabelText('Payout')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

it('ignores a second tap while the button shows "Saved"', async () => {
  const { user, database } = await saveFirstTicket();

  await pressButton(user, 'Saved');
  await advanceTime(1000);

  expect((await getTotals(database, {})).betCount).toBe(1);
});

it('returns to the Bets list on Done, with no further ticket', async () => {
  const { user } = await saveFirstTicket();

  await pressButton(user, 'Done');

  expect(await screen.findByLabelText('Bets 1')).toBeOnTheScreen();
});

it('saves an equal ticket with one more tap', async () => {
  const { user, database } = await saveFirstTicket();

  await pressButton(user, 'Save and add another');
  await screen.findByText('2 bets saved');

  expect(await getTotals(database, { betType: 'exacta' })).toMatchObject({
    betCount: 2,
    stakeYen: 1000,
  });
});

it('names the saved ticket', async () => {
  await saveFirstTicket();

  expect(screen.getByRole('alert', { name: 'Saved: Exacta · ¥500' })).toBeOnTheScreen();
});

it('has no Save button while the form is untouched', async () => {
  await saveFirstTicket();

  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});

it('saves an equal ticket whose stake was entered again', async () => {
  const { user } = await saveFirstTicket();
  await advanceTime(1000);

  await pressButton(user, '+500');
  await pressButton(user, 'Save');

  expect(await screen.findByLabelText('Bets 2')).toBeOnTheScreen();
});

it('replaces the carried-over stake with the first shortcut only', async () => {
  const { user } = await saveFirstTicket();

  await pressButton(user, '+1,000');
  await pressButton(user, '+100');

  expect(screen.getByLabelText('Stake')).toHaveDisplayValue('1,100');
});

it('replaces the carried-over stake with typed digits', async () => {
  const { user } = await saveFirstTicket();

  await user.type(screen.getByLabelText('Stake'), '1200');

  expect(screen.getByLabelText('Stake')).toHaveDisplayValue('1,200');
});

it('asks before leaving after a change of race', async () => {
  const { user } = await saveFirstTicket();
  await pressButton(user, 'Change');
  await selectOption(user, /^Tue, Dec 29/);
  await pressButton(user, /^Tokyo Daishoten/);

  await pressButton(user, 'Done');

  expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

it('moves on to the next race of the meeting with one tap', async () => {
  const app = await saveFirstTicket();
  await advanceTime(1000);

  await pressButton(app.user, 'Next: 12R');

  expect((await saveAndReadBet(app)).race).toMatchObject({ courseId: 'nakayama', raceNumber: 12 });
});
