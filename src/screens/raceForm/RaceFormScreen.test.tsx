import { screen } from '@testing-library/react-native';

import { addTestBet, addTestRace } from '@test/database/testDatabase';
import { advanceTime, renderApp } from '@test/screens/renderApp';
import {
  fillField,
  openRaceDay,
  pickDate,
  pressButton,
  saveBet,
  selectOption,
} from '@test/screens/userActions';

async function addBetsOnCustomRace(database) {
  const race = await addTestRace(database);
  await addTestBet(database, { raceId: race.id, betType: 'win' });
  await addTestBet(database, { raceId: race.id, betType: 'place' });
}

describe('adding a race', () => {
  async function renderRaceForm(options) {
    const app = await renderApp(options);
    await openRaceDay(app.user, '2026-12-27');
    await pressButton(app.user, /^Race not listed/);
    await screen.findByLabelText('Race name');
    return app;
  }

  it('logs a bet on an ordinary race that is entered with shortcuts only', async () => {
    const { user } = await renderRaceForm();

    await selectOption(user, '9R');
    await selectOption(user, 'Dirt');
    await selectOption(user, '1,800');
    await pressButton(user, 'Continue');
    await saveBet(user);

    expect(
      await screen.findByRole('button', { name: /^Nakayama 9R, Dec 27, Win/ }),
    ).toBeOnTheScreen();
  });

  it('preselects the course of the race that was logged just before', async () => {
    const { user } = await renderRaceForm();
    for (const option of ['Hanshin', '9R', 'Dirt', '1,800']) {
      await selectOption(user, option);
    }
    await pressButton(user, 'Continue');
    await saveBet(user);
    await advanceTime(1000);

    await pressButton(user, 'New bet');
    await pressButton(user, /^Race not listed/);

    expect(await screen.findByRole('radio', { name: 'Hanshin' })).toBeChecked();
  });

  it('leads to the master race when its number is chosen', async () => {
    const { user } = await renderRaceForm();

    await selectOption(user, '11R');
    await pressButton(user, 'Continue');
    await saveBet(user);

    expect(await screen.findByRole('button', { name: /^Arima Kinen, Dec 27/ })).toBeOnTheScreen();
  });

  it('offers the master race when its alias is typed', async () => {
    const { user } = await renderRaceForm();

    await fillField(user, 'Race name', '有馬');

    expect(await screen.findByRole('button', { name: /^Arima Kinen, G1/ })).toBeOnTheScreen();
  });

  it("offers the user's own race when its number is chosen", async () => {
    const { user } = await renderRaceForm({ seedDatabase: addBetsOnCustomRace });

    await selectOption(user, '9R');

    expect(
      await screen.findByRole('button', { name: 'Nakayama 9R, Dirt 1,800 m · 2 bets logged' }),
    ).toBeOnTheScreen();
  });

  it('regenerates the name when a course is chosen from the full list', async () => {
    const { user } = await renderRaceForm();
    await selectOption(user, '4R');

    await pressButton(user, 'All racecourses');
    await selectOption(user, 'Kochi');

    expect(screen.getByLabelText('Race name')).toHaveDisplayValue('Kochi 4R');
  });

  it('keeps a typed name when a number is chosen', async () => {
    const { user } = await renderRaceForm();

    await fillField(user, 'Race name', 'Farewell Stakes');
    await selectOption(user, '10R');

    expect(screen.getByLabelText('Race name')).toHaveDisplayValue('Farewell Stakes');
  });

  it('does not take the first digit of a typed name as the race number', async () => {
    const { user } = await renderRaceForm();

    await user.type(screen.getByLabelText('Race name'), '3歳未勝利');

    expect(screen.getByRole('radio', { name: '3R' })).not.toBeChecked();
  });

  it('shows an error beside each missing field', async () => {
    const { user } = await renderRaceForm();

    await pressButton(user, 'Continue');

    expect(
      await screen.findByRole('alert', { name: 'Type a name or tap a race number' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: 'Choose turf or dirt' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: 'Enter 200 m to 5,000 m' })).toBeOnTheScreen();
  });

  it('keeps the input when the save fails', async () => {
    const { user, faultInjector } = await renderRaceForm();
    await selectOption(user, '9R');
    await selectOption(user, 'Dirt');
    await selectOption(user, '1,800');
    faultInjector.failOnSql(/INSERT INTO races/);

    await pressButton(user, 'Continue');

    expect(await screen.findByRole('alert', { name: /^Could not save/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('1,800');
  });

  it('asks before discarding the input', async () => {
    const { user } = await renderRaceForm();
    await selectOption(user, '9R');

    await pressButton(user, 'Back');

    expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

describe('correcting a race', () => {
  async function renderEditForm() {
    const app = await renderApp({ seedDatabase: addBetsOnCustomRace });
    await pressButton(app.user, /^Nakayama 9R, Dec 27, Win/);
    await pressButton(app.user, 'Edit race');
    return app;
  }

  it('changes the date for every bet on the race', async () => {
    const { user } = await renderEditForm();

    await pickDate(user, 'Race date', '2026-12-26');
    await pressButton(user, 'Save race');
    await pressButton(user, 'Save');

    expect(await screen.findAllByRole('button', { name: /^Nakayama 9R, Dec 26/ })).toHaveLength(2);
  });

  it('moves every bet to the master race whose number is chosen', async () => {
    const { user } = await renderEditForm();

    await selectOption(user, '11R');
    await pressButton(user, 'Save race');
    await pressButton(user, 'Save');

    expect(await screen.findAllByRole('button', { name: /^Arima Kinen, Dec 27/ })).toHaveLength(2);
  });
});
