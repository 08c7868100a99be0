import { screen } from '@testing-library/react-native';

import { simulateFullDisk } from '@test/database/faultInjection';
import { addTestBet } from '@test/database/testDatabase';
import { renderBetForm } from '@test/screens/betFormActions';
import { fillField, pressButton } from '@test/screens/userActions';

async function addBetsUntilFailure(database) {
  for (;;) {
    await addTestBet(database, { note: 'あ'.repeat(200) });
  }
}

it('shows an error and keeps the form when the disk is full', async () => {
  const { user, database, faultInjector } = await renderBetForm();
  await simulateFullDisk(faultInjector.connection);
  await expect(addBetsUntilFailure(database)).rejects.toThrow('database or disk is full');

  await fillField(user, 'Stake', '1000');
  await fillField(user, 'Note', 'あ'.repeat(200));
  await pressButton(user, 'Save');

  expect(await screen.findByRole('alert', { name: /^Could not save/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Stake')).toHaveDisplayValue('1,000');
});

it('saves once on retry', async () => {
  const { user, faultInjector } = await renderBetForm();
  faultInjector.failOnSql(/INSERT INTO bets/);
  await fillField(user, 'Stake', '1000');
  await pressButton(user, 'Save');
  await screen.findByRole('alert', { name: /^Could not save/ });

  await pressButton(user, 'Save');

  expect(await screen.findByLabelText('Bets 1')).toBeOnTheScreen();
});

it('restores the payout when "Save and add another" fails', async () => {
  const { user, faultInjector } = await renderBetForm();
  faultInjector.failOnSql(/INSERT INTO bets/);
  await fillField(user, 'Stake', '1000');
  await fillField(user, 'Payout', '2500');

  await pressButton(user, 'Save and add another');
  await screen.findByRole('alert', { name: /^Could not save/ });

  expect(screen.getByLabelText('Payout')).toHaveDisplayValue('2,500');
});
