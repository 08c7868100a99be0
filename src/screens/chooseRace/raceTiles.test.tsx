import { screen } from '@testing-library/react-native';

import { addTestBet, addTestRace, listAllBets } from '@test/database/testDatabase';
import { renderRaceDay } from '@test/screens/betFormActions';
import { renderApp } from '@test/screens/renderApp';
import { pressButton, saveBet, selectOption } from '@test/screens/userActions';

it("opens the bet form of a race at today's meetings with two taps from Home", async () => {
  const { user } = await renderApp();

  await pressButton(user, 'New bet');
  await pressButton(user, 'Kyoto 4R');

  expect(await screen.findByRole('button', { name: 'Edit race' })).toHaveTextContent(/Kyoto 4R/);
});

it("stores a tile's race with the details of its card on the first bet", async () => {
  const { user, database } = await renderRaceDay('2026-12-27');

  await pressButton(user, 'Nakayama 10R, Dirt 1,200 m');
  await saveBet(user);

  expect(await listAllBets(database)).toMatchObject([
    {
      race: {
        name: { en: 'Nakayama 10R', ja: 'フェアウェルステークス' },
        raceClass: 'class_3',
        surface: 'dirt',
        distanceM: 1200,
      },
    },
  ]);
});

it("shows the user's own details and bets in place of the card's", async () => {
  await renderRaceDay('2026-12-27', {
    seedDatabase: async (database) =>
      addTestBet(database, { raceId: (await addTestRace(database)).id }),
  });

  expect(
    await screen.findByRole('button', { name: 'Nakayama 9R, Dirt 1,800 m, 1 bet logged' }),
  ).toHaveTextContent('9RD1800');
});

it("opens the graded race from its number's tile", async () => {
  const { user, database } = await renderRaceDay('2026-12-27');

  await pressButton(user, /^Nakayama 11R/);
  await saveBet(user);

  expect(await listAllBets(database)).toMatchObject([{ race: { id: '2026-arima-kinen' } }]);
});

it('logs a bet for the whole day at a course', async () => {
  const { user, database } = await renderRaceDay('2026-12-27');

  await pressButton(user, 'Whole day at Hanshin');
  await saveBet(user);

  expect(await listAllBets(database)).toMatchObject([
    { race: { courseId: 'hanshin', raceNumber: null, name: { en: 'Whole day' } } },
  ]);
});

describe('"Other course"', () => {
  it('adds a section above the others', async () => {
    const { user } = await renderRaceDay('2026-12-27');

    await pressButton(user, 'Other course');
    await selectOption(user, 'Kochi');

    expect(screen.getAllByRole('button', { name: /^\w+ 1R/ })[0]).toHaveAccessibleName('Kochi 1R');
  });

  it('opens the race form for an overseas race, which needs its name', async () => {
    const { user } = await renderRaceDay('2026-12-27');

    await pressButton(user, 'Other course');
    await selectOption(user, 'Overseas');

    expect(await screen.findByText('Include the foreign course')).toBeOnTheScreen();
  });
});

describe('a race with no known distance', () => {
  async function renderBetForm() {
    const app = await renderRaceDay('2027-01-09');
    await pressButton(app.user, 'Nakayama 9R');
    return app;
  }

  it('takes a usual distance of its course with one tap', async () => {
    const { user, database } = await renderBetForm();

    await selectOption(user, 'Turf 1,600');
    await saveBet(user);

    expect(await listAllBets(database)).toMatchObject([
      { race: { surface: 'turf', distanceM: 1600 } },
    ]);
  });

  it('loses that distance with a second tap', async () => {
    const { user, database } = await renderBetForm();
    await selectOption(user, 'Turf 1,600');
    await screen.findByRole('radio', { name: 'Turf 1,600', checked: true });

    await selectOption(user, 'Turf 1,600');
    await saveBet(user);

    expect(await listAllBets(database)).toMatchObject([
      { race: { surface: null, distanceM: null } },
    ]);
  });

  it('says so when the distance cannot be saved', async () => {
    const { user, faultInjector } = await renderBetForm();
    faultInjector.failOnSql(/INSERT INTO races/);

    await selectOption(user, 'Turf 1,600');

    expect(await screen.findByRole('alert', { name: /^Could not save/ })).toBeOnTheScreen();
  });
});
