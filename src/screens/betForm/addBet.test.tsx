import { screen } from '@testing-library/react-native';

import { renderBetForm, renderBetFormOnRaceDay } from '@test/screens/betFormActions';
import { fillField, openTab, pressButton, saveBet, selectOption } from '@test/screens/userActions';

it('acceptance 2: Home shows +1,500 and 250.0% after a 1,000 win bet on a G1 pays 2,500', async () => {
  const { user } = await renderBetForm();

  await selectOption(user, 'Win');
  await saveBet(user, { stake: '1000', payout: '2500' });
  await openTab(user, 'Home');

  expect(await screen.findByLabelText('Profit +1,500, 1 bet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Return rate 250.0%')).toBeOnTheScreen();
});

it('returns to the Bets list, which shows the bet', async () => {
  const { user } = await renderBetForm();

  await selectOption(user, 'Trio');
  await saveBet(user, { stake: '600', payout: '4310' });

  expect(
    await screen.findByRole('button', {
      name: /^Arima Kinen, Dec 27, Trio, stake ¥600, payout ¥4,310, profit \+3,710/,
    }),
  ).toBeOnTheScreen();
});

it("takes five taps from Home for a trifecta on today's graded race", async () => {
  const { user } = await renderBetFormOnRaceDay();

  await selectOption(user, 'Trifecta');
  await pressButton(user, '+1,000');
  await pressButton(user, 'Save');

  expect(await screen.findByRole('button', { name: /Trifecta, stake ¥1,000/ })).toBeOnTheScreen();
});

it('accepts full-width digits and commas', async () => {
  const { user } = await renderBetForm();

  await saveBet(user, { stake: '１，２００', payout: '12,340' });

  expect(await screen.findByText('¥1,200 → ¥12,340')).toBeOnTheScreen();
});

it('shows the profit and return rate while the payout is typed', async () => {
  const { user } = await renderBetForm();

  await fillField(user, 'Stake', '1000');
  await fillField(user, 'Payout', '2500');

  expect(screen.getByLabelText('Profit +1,500, return rate 250.0%')).toBeOnTheScreen();
});

it('adds each stake shortcut to the stake', async () => {
  const { user } = await renderBetForm();

  await pressButton(user, '+1,000');
  await pressButton(user, '+500');

  expect(screen.getByLabelText('Stake')).toHaveDisplayValue('1,500');
});
