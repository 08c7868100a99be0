import { screen } from '@testing-library/react-native';

import {
  openHorses,
  renderBetForm,
  renderFormOfBet,
  saveAndReadBet,
  toggleNumbers,
} from '@test/screens/betFormActions';
import { advanceTime } from '@test/screens/renderApp';
import { fillField, pressButton, selectOption } from '@test/screens/userActions';

const BOX = { method: 'box', numbers: [1, 4, 9] };
const TEXT = { method: 'text', text: '本命から総流し' };
const SINGLES = {
  method: 'single',
  combinations: [
    [1, 3],
    [1, 5],
    [2, 9],
  ],
};

async function renderFormWithTrioBox() {
  const app = await renderBetForm();
  await selectOption(app.user, 'Trio');
  await openHorses(app.user);
  await selectOption(app.user, 'Box');
  await toggleNumbers(app.user, 'Horse numbers', [1, 4, 9]);
  await pressButton(app.user, 'Use these horses');
  return app;
}

describe('changing the bet type', () => {
  it('keeps the horses and recalculates a stake that they filled', async () => {
    const app = await renderFormWithTrioBox();

    await selectOption(app.user, 'Trifecta');

    expect(await saveAndReadBet(app)).toMatchObject({ selection: BOX, stakeYen: 600 });
  });

  it('stops describing a recalculated stake as that of the last bet', async () => {
    const { user } = await renderFormWithTrioBox();
    await pressButton(user, 'Save and add another');
    await screen.findByText('Same as the last bet');

    await selectOption(user, 'Trifecta');

    expect(screen.queryByText('Same as the last bet')).not.toBeOnTheScreen();
  });

  it('keeps a typed stake', async () => {
    const { user } = await renderFormWithTrioBox();
    await fillField(user, 'Stake', '500');

    await selectOption(user, 'Trifecta');

    expect(screen.getByLabelText('Stake')).toHaveDisplayValue('500');
  });

  it('restores the horses on changing back', async () => {
    const app = await renderFormOfBet({ betType: 'trio', selection: BOX });

    await selectOption(app.user, 'Bracket quinella');
    await selectOption(app.user, 'Trio');

    expect((await saveAndReadBet(app)).selection).toEqual(BOX);
  });

  it('blocks Save while the horses are too few for the new type', async () => {
    const { user } = await renderFormOfBet({
      selection: { method: 'single', combinations: [[4]] },
    });

    await selectOption(user, 'Trio');
    await pressButton(user, 'Save');

    expect(
      await screen.findByRole('alert', { name: 'Add more numbers, or clear them' }),
    ).toBeOnTheScreen();
  });
});

describe('editing a bet', () => {
  it.each([TEXT, SINGLES])('keeps a $method selection', async (selection) => {
    const app = await renderFormOfBet({ betType: 'quinella', selection });

    await fillField(app.user, 'Payout', '900');

    expect((await saveAndReadBet(app)).selection).toEqual(selection);
  });

  it('keeps a list of singles that is opened on the grid', async () => {
    const app = await renderFormOfBet({ betType: 'quinella', stakeYen: 900, selection: SINGLES });

    await openHorses(app.user);
    await pressButton(app.user, 'Use these horses');

    expect(await saveAndReadBet(app)).toMatchObject({ selection: SINGLES, stakeYen: 900 });
  });

  it('reads a text selection that is corrected', async () => {
    const app = await renderFormOfBet({ betType: 'trio', selection: TEXT });

    await fillField(app.user, 'Selection', 'BOX 1,4,9');

    expect((await saveAndReadBet(app)).selection).toEqual(BOX);
  });

  it('removes the horses and keeps the stake on "Clear horses"', async () => {
    const app = await renderFormOfBet({ betType: 'trio', selection: BOX });

    await pressButton(app.user, 'Clear horses');

    expect(await saveAndReadBet(app)).toMatchObject({ selection: null, stakeYen: 1000 });
  });
});

describe('after "Save and add another"', () => {
  async function saveTrioBox() {
    const app = await renderFormWithTrioBox();
    await pressButton(app.user, 'Save and add another');
    await advanceTime(1000);
    return app;
  }

  it('keeps the horses', async () => {
    await saveTrioBox();

    expect(screen.getByRole('button', { name: 'Horses: Box 1,4,9, 1 × ¥100' })).toBeOnTheScreen();
  });

  it('drops the horses on a change of race', async () => {
    const app = await saveTrioBox();

    await pressButton(app.user, 'Change');
    await selectOption(app.user, /^Tue, Dec 29/);
    await pressButton(app.user, /^Tokyo Daishoten/);

    expect((await saveAndReadBet(app)).selection).toBeNull();
  });
});
