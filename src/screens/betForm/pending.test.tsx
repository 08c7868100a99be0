import { screen } from '@testing-library/react-native';

import {
  renderBetForm,
  renderBetFormOnRaceDay,
  renderFormOfBet,
  saveAndReadBet,
} from '@test/screens/betFormActions';
import { advanceTime } from '@test/screens/renderApp';
import { fillField, pressButton, selectOption } from '@test/screens/userActions';

function getPendingSwitch() {
  return screen.getByRole('switch', { name: 'Result pending' });
}

it("stores a bet on today's race as pending", async () => {
  const app = await renderBetFormOnRaceDay();

  await pressButton(app.user, '+500');

  expect(await saveAndReadBet(app)).toMatchObject({ isPending: true, payoutYen: 0 });
});

it('stores a bet on an earlier race as settled', async () => {
  const app = await renderBetForm();

  await pressButton(app.user, '+500');

  expect(await saveAndReadBet(app)).toMatchObject({ isPending: false });
});

it("turns the switch off when today's bet moves to an earlier race", async () => {
  const { user } = await renderBetFormOnRaceDay();

  await pressButton(user, 'Change');
  await selectOption(user, /^Sat, Dec 26/);
  await pressButton(user, /^Hopeful Stakes/);

  expect(getPendingSwitch()).not.toBeChecked();
});

it('stores the next bet as pending after "Save and add another" of a lost one', async () => {
  const app = await renderBetFormOnRaceDay();
  await pressButton(app.user, '+500');
  await app.user.press(getPendingSwitch());
  await pressButton(app.user, 'Save and add another');
  await advanceTime(1000);

  await pressButton(app.user, '+100');

  expect(await saveAndReadBet(app)).toMatchObject({ stakeYen: 100, isPending: true });
});

it.each(['2500', '0'])('settles a pending bet with a payout of %s', async (payoutText) => {
  const app = await renderFormOfBet({ isPending: true });

  await fillField(app.user, 'Payout', payoutText);

  expect(await saveAndReadBet(app)).toMatchObject({ isPending: false });
});

it.each([true, false])(
  'stores the opposite of isPending %s after a tap on the switch',
  async (isPending) => {
    const app = await renderFormOfBet({ isPending });

    await app.user.press(getPendingSwitch());

    expect(await saveAndReadBet(app)).toMatchObject({ isPending: !isPending });
  },
);
