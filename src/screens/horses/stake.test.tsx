import { screen } from '@testing-library/react-native';

import {
  openHorses,
  renderBetForm,
  renderFormOfBet,
  toggleNumbers,
} from '@test/screens/betFormActions';
import { fillField, pressButton, selectOption } from '@test/screens/userActions';

const WHEEL = { method: 'wheel', keys: [4], keyPositions: [1], partners: [1, 8, 10, 15] };

async function renderTrioBox(numbers) {
  const app = await renderBetForm();
  await selectOption(app.user, 'Trio');
  await openHorses(app.user);
  await selectOption(app.user, 'Box');
  await toggleNumbers(app.user, 'Horse numbers', numbers);
  return app;
}

async function renderStoredWheel() {
  const app = await renderFormOfBet({ betType: 'trio', stakeYen: 1200, selection: WHEEL });
  await openHorses(app.user);
  return app;
}

it('disables the main button while there is no combination', async () => {
  await renderTrioBox([1, 4]);

  expect(screen.getByRole('button', { name: 'Use these horses' })).toBeDisabled();
});

it('fills the stake with the count times the stake of each combination', async () => {
  const { user } = await renderTrioBox([1, 4, 9, 12]);

  await pressButton(user, '¥100 more');
  await pressButton(user, 'Use these horses');

  expect(await screen.findByLabelText('Stake')).toHaveDisplayValue('800');
});

it('keeps the stake of each combination when a horse is added to a stored bet', async () => {
  const { user } = await renderStoredWheel();

  await toggleNumbers(user, 'With', [2]);

  expect(screen.getByText('¥2,000')).toBeOnTheScreen();
});

it('says when the total replaces an entered stake', async () => {
  const { user } = await renderStoredWheel();

  await toggleNumbers(user, 'With', [2]);

  expect(screen.getByText('Replaces the stake of ¥1,200')).toBeOnTheScreen();
});

it('keeps a typed stake that the combinations share equally', async () => {
  const { user } = await renderFormOfBet({ betType: 'win', stakeYen: 1000 });
  await openHorses(user);

  await toggleNumbers(user, 'Horse numbers', [4]);
  await pressButton(user, 'Use these horses');

  expect(await screen.findByLabelText('Stake')).toHaveDisplayValue('1,000');
});

it.each([
  { text: '150', message: 'Multiples of 100' },
  { text: '2000000', message: 'At most ¥1,666,600' },
])('shows "$message" for $text', async ({ text, message }) => {
  const { user } = await renderStoredWheel();

  await fillField(user, 'Each combination', text);

  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
});

it('removes the horses of the bet after Clear', async () => {
  const { user } = await renderStoredWheel();

  await pressButton(user, 'Clear');
  await pressButton(user, 'Continue with no selection');

  expect(await screen.findByRole('button', { name: 'Horses: Optional' })).toBeOnTheScreen();
});

it('asks before discarding chosen horses', async () => {
  const { user } = await renderTrioBox([1]);

  await pressButton(user, 'Back');

  expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});
