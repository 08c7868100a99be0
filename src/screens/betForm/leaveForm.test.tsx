import { screen } from '@testing-library/react-native';

import { renderBetForm } from '@test/screens/betFormActions';
import { fillField, pressButton } from '@test/screens/userActions';

it('closes an unchanged form without asking', async () => {
  const { user } = await renderBetForm();

  await pressButton(user, 'Back');

  expect(await screen.findByRole('heading', { name: 'Choose a race' })).toBeOnTheScreen();
});

it('keeps the input on "Keep editing"', async () => {
  const { user } = await renderBetForm();
  await fillField(user, 'Stake', '300');

  await pressButton(user, 'Back');
  await pressButton(user, 'Keep editing');

  expect(screen.getByLabelText('Stake')).toHaveDisplayValue('300');
});

it('closes a changed form on "Discard"', async () => {
  const { user } = await renderBetForm();
  await fillField(user, 'Stake', '300');

  await pressButton(user, 'Back');
  await pressButton(user, 'Discard');

  expect(await screen.findByRole('heading', { name: 'Choose a race' })).toBeOnTheScreen();
});
