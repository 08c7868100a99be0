import { screen } from '@testing-library/react-native';

import { confirmRaceNumber } from '@/database/raceNumberWrites';
import { addTestBet, addTestRace, getRace, listAllBets } from '@test/database/testDatabase';
import { renderApp } from '@test/screens/renderApp';
import { pressButton, saveBet, selectOption } from '@test/screens/userActions';
import { createTestServices } from '@test/services/testServices';

const RACE_ID = '2027-february-stakes';
const QUESTION = { name: 'Is Tokyo 11R the February Stakes?' };

/** Launches the app on the day of the February Stakes, whose number is not bundled. */
function renderOnRaceDay(seedDatabase?) {
  const services = createTestServices();
  services.clock.getTimeMs.mockReturnValue(Date.parse('2027-02-21T12:00:00+09:00'));
  return renderApp({ services, seedDatabase });
}

async function renderRaceStep(seedDatabase?) {
  const app = await renderOnRaceDay(seedDatabase);
  await pressButton(app.user, 'New bet');
  return app;
}

describe('choosing Tokyo 11R', () => {
  it('logs the bet on the February Stakes, as 11R, after a yes', async () => {
    const { user, database } = await renderRaceStep();
    await pressButton(user, 'Tokyo 11R');

    await pressButton(user, 'Yes, that race');
    await saveBet(user);

    expect(await listAllBets(database)).toMatchObject([
      { race: { id: RACE_ID, raceNumber: 11, isNumberConfirmed: true } },
    ]);
  });

  it('logs the bet on an ordinary race after a no', async () => {
    const { user, database } = await renderRaceStep();
    await pressButton(user, 'Tokyo 11R');

    await pressButton(user, 'No, another race');
    await saveBet(user);

    expect(await listAllBets(database)).toMatchObject([
      { race: { source: 'custom', raceNumber: 11 } },
    ]);
  });

  it('keeps the question open when the answer cannot be saved', async () => {
    const { user, faultInjector } = await renderRaceStep();
    await pressButton(user, 'Tokyo 11R');
    faultInjector.failOnSql(/INSERT INTO races/);

    await pressButton(user, 'Yes, that race');
    await screen.findByRole('alert', { name: /^Could not save/ });

    expect(screen.getByRole('heading', QUESTION)).toBeOnTheScreen();
  });

  it('asks in the race form too', async () => {
    const { user } = await renderRaceStep();
    await pressButton(user, 'Race not listed');

    await selectOption(user, '11R');
    await pressButton(user, 'Continue');

    expect(await screen.findByRole('heading', QUESTION)).toBeOnTheScreen();
  });
});

describe('setting the number on the bet form', () => {
  async function renderNumberSheet(seedDatabase?) {
    const app = await renderRaceStep(seedDatabase);
    await pressButton(app.user, /^February Stakes, G1/);
    await pressButton(app.user, 'Set race number');
    return app;
  }

  it('preselects the number of the year before', async () => {
    await renderNumberSheet();

    expect(await screen.findByRole('radio', { name: '11R' })).toBeChecked();
  });

  it('says how many bets a merge moves', async () => {
    await renderNumberSheet(async (database) => {
      const meeting = { date: '2027-02-21', courseId: 'tokyo' };
      const race = await addTestRace(database, { ...meeting, raceNumber: 11 });
      await addTestBet(database, { raceId: race.id });
    });

    expect(
      await screen.findByText('Your 1 bet on 11R will move to the February Stakes.'),
    ).toBeOnTheScreen();
  });
});

describe('changing a confirmed 11R to 10R while editing one of its bets', () => {
  async function addBetOnConfirmedRace(database) {
    const race = await getRace(database, RACE_ID);
    await confirmRaceNumber(database, { race, raceNumber: 11, shouldLeaveBets: false });
    await addTestBet(database, { raceId: RACE_ID });
  }

  it.each([
    ['Stay with 11R', { source: 'custom', raceNumber: 11 }],
    ['Move to 10R with the race', { id: RACE_ID, raceNumber: 10 }],
  ])('saves the bet on the race of the answer "%s"', async (answer, race) => {
    const { user, database } = await renderOnRaceDay(addBetOnConfirmedRace);
    await pressButton(user, /^February Stakes/);
    await pressButton(user, 'Set race number');
    await selectOption(user, '10R');
    await pressButton(user, 'Save number');

    await pressButton(user, answer);
    await pressButton(user, 'Save');
    await screen.findByRole('tab', { name: 'Home' });

    expect(await listAllBets(database)).toMatchObject([{ race }]);
  });
});
