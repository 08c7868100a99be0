import { fireEvent, screen } from '@testing-library/react-native';

import { addTestBet } from '@test/database/testDatabase';
import { renderApp } from '@test/screens/renderApp';
import { fillField, openTab, pressButton, selectOption } from '@test/screens/userActions';

async function seedDatabase(database) {
  await addTestBet(database, { raceId: '2026-hopeful-stakes', stakeYen: 500, payoutYen: 800 });
  await addTestBet(database, { betType: 'trio', stakeYen: 1200, note: '4-8-10' });
}

async function renderEditForm() {
  const app = await renderApp({ seedDatabase });
  await openTab(app.user, 'Bets');
  await pressButton(app.user, /^Arima Kinen/);
  return app;
}

async function deleteOpenBet(user) {
  await pressButton(user, 'Delete');
  await pressButton(user, 'Delete bet');
}

describe('editing a bet', () => {
  it('opens with the values of the bet', async () => {
    await renderEditForm();

    expect(await screen.findByRole('radio', { name: 'Trio' })).toBeChecked();
    expect(screen.getByLabelText('Stake')).toHaveDisplayValue('1,200');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('4-8-10');
  });

  it('updates the totals after the payout is filled in', async () => {
    const { user } = await renderEditForm();

    await fillField(user, 'Payout', '4310');
    await pressButton(user, 'Save');

    expect(await screen.findByLabelText('Profit +3,410')).toBeOnTheScreen();
  });

  it('moves the bet to another race, keeping the other changes', async () => {
    const { user } = await renderEditForm();

    await fillField(user, 'Stake', '700');
    await pressButton(user, 'Change');
    await selectOption(user, /^Tue, Dec 29/);
    await pressButton(user, /^Tokyo Daishoten/);
    await pressButton(user, 'Save');

    expect(
      await screen.findByRole('button', { name: /^Tokyo Daishoten, Dec 29, Trio, stake ¥700/ }),
    ).toBeOnTheScreen();
  });

  it('asks before discarding a change of race', async () => {
    const { user } = await renderEditForm();
    await pressButton(user, 'Change');
    await selectOption(user, /^Tue, Dec 29/);
    await pressButton(user, /^Tokyo Daishoten/);

    await pressButton(user, 'Back');

    expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

describe('deleting a bet', () => {
  it('acceptance 4: a confirmed deletion removes the bet from Bets and updates the totals', async () => {
    const { user } = await renderEditForm();

    await deleteOpenBet(user);

    expect(await screen.findByLabelText('Profit +300')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Arima Kinen/ })).not.toBeOnTheScreen();
  });

  // On iOS a Modal is dismissed by its native view, which must outlive the request.
  it('closes the confirmation while the form is still mounted', async () => {
    const { user } = await renderEditForm();
    await pressButton(user, 'Delete');

    fireEvent.press(screen.getByRole('button', { name: 'Delete bet' }));
    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    await screen.findByRole('alert', { name: 'Bet deleted' });

    expect(headings).toEqual(['Edit bet']);
  });

  it('keeps the bet on Cancel', async () => {
    const { user } = await renderEditForm();

    await pressButton(user, 'Delete');
    await pressButton(user, 'Cancel');
    await pressButton(user, 'Back');

    expect(await screen.findByRole('button', { name: /^Arima Kinen/ })).toBeOnTheScreen();
  });

  it('restores the bet on Undo', async () => {
    const { user } = await renderEditForm();
    await deleteOpenBet(user);
    await screen.findByLabelText('Bets 1');

    await pressButton(user, 'Undo');

    expect(await screen.findByRole('button', { name: /^Arima Kinen/ })).toBeOnTheScreen();
  });

  it('stays on the form with an error when the deletion fails', async () => {
    const { user, faultInjector } = await renderEditForm();
    faultInjector.failOnSql(/UPDATE bets/);

    await deleteOpenBet(user);

    expect(
      await screen.findByRole('alert', { name: 'Could not delete the bet. Try again.' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Edit bet' })).toBeOnTheScreen();
  });
});
