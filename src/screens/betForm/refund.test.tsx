import { screen } from '@testing-library/react-native';

import { renderFormOfBet, saveAndReadBet } from '@test/screens/betFormActions';
import { fillField, pressButton } from '@test/screens/userActions';

async function renderRefundField(bet = {}) {
  const app = await renderFormOfBet({ stakeYen: 1000, isPending: true, ...bet });
  await pressButton(app.user, 'Add a refund');
  return app;
}

it('stores the stake net of a partial refund', async () => {
  const app = await renderRefundField();

  await fillField(app.user, 'Refund', '400');

  expect(await saveAndReadBet(app)).toMatchObject({
    stakeYen: 600,
    refundYen: 400,
    isPending: true,
  });
});

it('settles a bet whose whole stake is refunded', async () => {
  const app = await renderRefundField();

  await pressButton(app.user, 'Whole stake');

  expect(await saveAndReadBet(app)).toMatchObject({
    stakeYen: 0,
    refundYen: 1000,
    isPending: false,
  });
});

it('shows the gross stake of a refunded bet', async () => {
  await renderFormOfBet({ stakeYen: 600, refundYen: 400 });

  expect(screen.getByLabelText('Stake')).toHaveDisplayValue('1,000');
});

it('calculates the profit from the net stake', async () => {
  await renderFormOfBet({ stakeYen: 600, refundYen: 400, payoutYen: 900 });

  expect(screen.getByLabelText('Profit +300, return rate 150.0%')).toBeOnTheScreen();
});

it('restores the stake when the refund is removed', async () => {
  const app = await renderFormOfBet({ stakeYen: 0, refundYen: 1000 });

  await pressButton(app.user, 'Remove refund');

  expect(await saveAndReadBet(app)).toMatchObject({ stakeYen: 1000, refundYen: 0 });
});

it.each([
  { refundText: '1100', payoutYen: 0, message: 'At most the stake' },
  { refundText: '250', payoutYen: 0, message: 'Multiples of 100' },
  { refundText: '1000', payoutYen: 500, message: 'A fully refunded bet has no payout' },
])('shows "$message" for a refund of $refundText', async ({ refundText, payoutYen, message }) => {
  const { user } = await renderRefundField({ payoutYen, isPending: false });

  await fillField(user, 'Refund', refundText);
  await pressButton(user, 'Save');

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
});

it('removes "At most the stake" once the stake is raised', async () => {
  const { user } = await renderRefundField();
  await fillField(user, 'Refund', '1100');
  await pressButton(user, 'Save');
  await screen.findByRole('alert', { name: 'At most the stake' });

  await pressButton(user, '+500');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
