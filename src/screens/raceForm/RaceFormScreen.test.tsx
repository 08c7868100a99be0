import { screen } from '@testing-library/react-native';

import { addTestBet, addTestRace, listAllBets } from '@test/database/testDatabase';
import { renderRaceDay } from '@test/screens/betFormActions';
import { advanceTime } from '@test/screens/renderApp';
import { fillField, pressButton, saveBet, selectOption } from '@test/screens/userActions';

/** Opens the form for 2026-12-27, which preselects Nakayama. */
async function renderRaceForm(options = {}) {
  const app = await renderRaceDay('2026-12-27', options);
  await pressButton(app.user, 'Race not listed');
  await screen.findByLabelText('Race name');
  return app;
}

/** Adds a bet on Nakayama 9R, dirt, 1,800 m. */
async function addBetOnCustomRace(database) {
  const race = await addTestRace(database);
  await addTestBet(database, { raceId: race.id });
}

/** Continues to the bet form, saves a bet, and returns the races of all bets. */
async function saveBetAndListRaces({ user, database }) {
  await pressButton(user, 'Continue');
  await saveBet(user);
  return (await listAllBets(database)).map((bet) => bet.race);
}

it('stores what the user enters in place of the card', async () => {
  const app = await renderRaceForm();

  await selectOption(app.user, '9R');
  await selectOption(app.user, 'Dirt');
  await selectOption(app.user, '1,800');

  expect(await saveBetAndListRaces(app)).toMatchObject([
    { raceNumber: 9, surface: 'dirt', distanceM: 1800 },
  ]);
});

it("shows the card's distance for a chosen number", async () => {
  const { user } = await renderRaceForm();

  await selectOption(user, '10R');

  expect(screen.getByRole('radio', { name: '1,200' })).toBeChecked();
});

it('stores the whole day when nothing is entered', async () => {
  const app = await renderRaceForm();

  expect(await saveBetAndListRaces(app)).toMatchObject([
    { courseId: 'nakayama', name: { en: 'Whole day' } },
  ]);
});

it('reads the course from the typed name 京都10R', async () => {
  const app = await renderRaceForm();

  await app.user.type(screen.getByLabelText('Race name'), '京都10R');

  expect(await saveBetAndListRaces(app)).toMatchObject([{ name: { en: 'Kyoto 10R' } }]);
});

it("shows the distance of the user's own race for its number", async () => {
  const { user } = await renderRaceForm({ seedDatabase: addBetOnCustomRace });

  await selectOption(user, '9R');

  expect(screen.getByRole('radio', { name: '1,800' })).toBeChecked();
});

it('gives a typed name to the existing race of the chosen number', async () => {
  const app = await renderRaceForm({ seedDatabase: addBetOnCustomRace });

  await selectOption(app.user, '9R');
  await fillField(app.user, 'Race name', 'Good Luck');

  expect(await saveBetAndListRaces(app)).toMatchObject([
    { name: { en: 'Good Luck' }, distanceM: 1800 },
    { name: { en: 'Good Luck' }, distanceM: 1800 },
  ]);
});

it('preselects the course of the race that was logged just before', async () => {
  const app = await renderRaceForm();
  await selectOption(app.user, 'Hanshin');
  await saveBetAndListRaces(app);
  await advanceTime(1000);

  await pressButton(app.user, 'New bet');
  await pressButton(app.user, 'Race not listed');

  expect(await screen.findByRole('radio', { name: 'Hanshin' })).toBeChecked();
});

it('leads to the master race when its number is chosen', async () => {
  const app = await renderRaceForm();

  await selectOption(app.user, '11R');

  expect(await saveBetAndListRaces(app)).toMatchObject([{ id: '2026-arima-kinen' }]);
});

it('offers the master race when its alias is typed', async () => {
  const { user } = await renderRaceForm();

  await fillField(user, 'Race name', '有馬');

  expect(await screen.findByRole('button', { name: /^Arima Kinen, G1/ })).toBeOnTheScreen();
});

describe('at a course with one surface', () => {
  async function renderKochiForm() {
    const app = await renderRaceForm();
    await selectOption(app.user, '4R');
    await pressButton(app.user, 'All racecourses');
    await selectOption(app.user, 'Kochi');
    return app;
  }

  it('does not ask for the surface', async () => {
    await renderKochiForm();

    expect(screen.queryByRole('radio', { name: 'Dirt' })).not.toBeOnTheScreen();
  });

  it('stores that surface with a typed distance', async () => {
    const app = await renderKochiForm();

    await app.user.type(screen.getByLabelText('Distance'), '1300');

    expect(await saveBetAndListRaces(app)).toMatchObject([
      { name: { en: 'Kochi 4R' }, surface: 'dirt', distanceM: 1300 },
    ]);
  });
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

it.each([
  ['Distance', '50', 'Enter 200 m to 5,000 m'],
  ['Race name', 'x'.repeat(101), 'At most 100 characters'],
])('shows the error beside an invalid %s', async (label, text, message) => {
  const { user } = await renderRaceForm();
  await fillField(user, label, text);

  await pressButton(user, 'Continue');

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
});

it('keeps the input when the save fails', async () => {
  const { user, faultInjector } = await renderRaceForm();
  await selectOption(user, '1,800');
  faultInjector.failOnSql(/INSERT INTO races/);

  await pressButton(user, 'Continue');
  await screen.findByRole('alert', { name: /^Could not save/ });

  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('1,800');
});

it('asks before discarding the input', async () => {
  const { user } = await renderRaceForm();
  await selectOption(user, '9R');

  await pressButton(user, 'Back');

  expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});
