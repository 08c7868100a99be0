import { screen } from '@testing-library/react-native';

import { addTestBet, addTestRace, listAllBets } from '@test/database/testDatabase';
import { renderApp } from '@test/screens/renderApp';
import { pickDate, pressButton, selectOption } from '@test/screens/userActions';

/** Nakayama 9R with the surface and distance of its card. */
async function addBetsOnCardRace(database) {
  const race = await addTestRace(database, { surface: 'turf', distanceM: 2500 });
  await addTestBet(database, { raceId: race.id, betType: 'win' });
  await addTestBet(database, { raceId: race.id, betType: 'place' });
}

async function renderEditForm() {
  const app = await renderApp({ seedDatabase: addBetsOnCardRace });
  await pressButton(app.user, /^Nakayama 9R, Dec 27, Win/);
  await pressButton(app.user, 'Edit race');
  return app;
}

async function listRacesOfBets(database) {
  return (await listAllBets(database)).map((bet) => bet.race);
}

it('changes the date for every bet on the race', async () => {
  const { user, database } = await renderEditForm();

  await pickDate(user, 'Race date', '2026-12-26');
  await pressButton(user, 'Save race');

  expect(await listRacesOfBets(database)).toMatchObject(Array(2).fill({ date: '2026-12-26' }));
});

it('takes the details of the card of another number', async () => {
  const { user, database } = await renderEditForm();

  await selectOption(user, '10R');
  await pressButton(user, 'Save race');

  expect(await listRacesOfBets(database)).toMatchObject(
    Array(2).fill({ raceClass: 'class_3', surface: 'dirt', distanceM: 1200 }),
  );
});

it('keeps a class from a file when only the date changes', async () => {
  const { user, database } = await renderApp({
    seedDatabase: async (database) => {
      const race = await addTestRace(database, { courseId: 'oi', raceClass: 'newcomer' });
      await addTestBet(database, { raceId: race.id });
    },
  });
  await pressButton(user, /9R, Dec 27, Win/);
  await pressButton(user, 'Edit race');

  await pickDate(user, 'Race date', '2026-12-26');
  await pressButton(user, 'Save race');

  expect(await listRacesOfBets(database)).toMatchObject([{ raceClass: 'newcomer' }]);
});

describe('changing 9R to 11R, the Arima Kinen', () => {
  async function renderMergeQuestion() {
    const app = await renderEditForm();
    await selectOption(app.user, '11R');
    await pressButton(app.user, 'Save race');
    return app;
  }

  it('asks first, with the number of bets', async () => {
    await renderMergeQuestion();

    expect(
      await screen.findByText(/^2 bets will move to Nakayama 11R Arima Kinen/),
    ).toBeOnTheScreen();
  });

  it('moves no bet on Cancel', async () => {
    const { user, database } = await renderMergeQuestion();

    await pressButton(user, 'Cancel');

    expect(await listRacesOfBets(database)).toMatchObject(Array(2).fill({ raceNumber: 9 }));
  });

  it('moves every bet when confirmed', async () => {
    const { user, database } = await renderMergeQuestion();

    await pressButton(user, 'Move 2 bets');

    expect(await listRacesOfBets(database)).toMatchObject(
      Array(2).fill({ id: '2026-arima-kinen' }),
    );
  });
});
