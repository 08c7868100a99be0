import { screen } from '@testing-library/react-native';

import { createCsv } from '@test/csv/csvPipeline';
import { addTestBet, addTestRace, listAllBets } from '@test/database/testDatabase';
import { openImport, renderAppAt } from '@test/screens/importActions';
import { renderApp } from '@test/screens/renderApp';
import { pressButton, selectOption } from '@test/screens/userActions';

/** Opens a file of Arima Kinen tickets, each `type,stake,payout,note`, in an account with bets. */
async function openTickets(bets, ...tickets) {
  const app = await renderApp({
    seedDatabase: (database) => Promise.all(bets.map((bet) => addTestBet(database, bet))),
  });
  await openImport(app, createCsv(...tickets.map((ticket) => `2026-12-27,中山,11R,${ticket}`)));
  return app;
}

async function confirmImport({ user, database }) {
  await pressButton(user, 'Continue');
  await pressButton(user, /^(Import|Update) \d bet/);
  return (await listAllBets(database)).reverse().map((bet) => bet.payoutYen);
}

describe('the race confirmation', () => {
  async function openConfirmation() {
    const app = await renderAppAt('2027-01-10T18:00:00+09:00');
    await openImport(
      app,
      createCsv('2027-01-10,中山,10,win,100,0,', '2027-01-10,中山,11,trio,100,0,'),
    );
    return app;
  }

  it('preselects the number of the year before', async () => {
    await openConfirmation();

    expect(await screen.findByRole('radio', { name: '11R' })).toBeChecked();
  });

  it('puts the bets of the chosen number on the graded race', async () => {
    const { user, database } = await openConfirmation();

    await selectOption(user, '10R');
    await pressButton(user, 'Continue');
    await pressButton(user, 'Import 2 bets');

    expect(await listAllBets(database, { raceId: '2027-fairy-stakes' })).toMatchObject([
      { betType: 'win' },
    ]);
  });

  it('says how many stored bets the chosen number moves to the graded race', async () => {
    const app = await renderAppAt('2027-01-10T18:00:00+09:00');
    const race = await addTestRace(app.database, { date: '2027-01-10', raceNumber: 11 });
    await addTestBet(app.database, { raceId: race.id });

    await openImport(app, createCsv('2027-01-10,中山,11,trio,100,0,'));

    expect(
      await screen.findByText('Your 1 bet on 11R will move to the Fairy Stakes.'),
    ).toBeOnTheScreen();
  });

  it('is skipped when an earlier import confirmed the number', async () => {
    const app = await openConfirmation();
    await pressButton(app.user, 'Continue');
    await pressButton(app.user, 'Import 2 bets');
    await pressButton(app.user, 'Done');

    await openImport(app, createCsv('2027-01-10,中山,11,trio,100,0,'));

    expect(await screen.findByText('1 duplicate skipped.')).toBeOnTheScreen();
  });

  it('shows the earlier answer when it is opened again', async () => {
    const { user } = await openConfirmation();
    await selectOption(user, 'None');
    await pressButton(user, 'Continue');

    await pressButton(user, /^Graded races/);

    expect(await screen.findByRole('radio', { name: 'None' })).toBeChecked();
  });
});

describe('two match questions', () => {
  const openQuestions = () =>
    openTickets(
      [{ isPending: true }, { betType: 'place' }],
      'win,1000,2500,5',
      'place,1000,1300,7',
    );

  it('say what the preselected answer does', async () => {
    await openQuestions();

    expect(
      await screen.findByText('Your bet gets horse 5 and the ¥2,500 payout.'),
    ).toBeOnTheScreen();
  });

  it('each have their own answer', async () => {
    const app = await openQuestions();

    await app.user.press((await screen.findAllByRole('radio', { name: 'Keep both' }))[1]);

    expect(await confirmImport(app)).toEqual([2500, 0, 1300]);
  });

  it('are both answered by one control', async () => {
    const app = await openQuestions();

    await selectOption(app.user, 'Keep all');

    expect(await confirmImport(app)).toEqual([0, 0, 2500, 1300]);
  });

  it('show their answers when the preview leads back to them', async () => {
    const { user } = await openQuestions();
    await selectOption(user, 'Keep all');
    await pressButton(user, 'Continue');

    await pressButton(user, 'Matches, 0 the same, 2 kept apart');

    expect(await screen.findByRole('radio', { name: 'Keep all' })).toBeChecked();
  });
});

it("takes the file's payout on request", async () => {
  const app = await openTickets([{ payoutYen: 2500 }], 'win,1000,25000,');

  await selectOption(app.user, 'Use ¥25,000');

  expect(await confirmImport(app)).toEqual([25000]);
});

it('asks about the next bet when the first is another ticket', async () => {
  const app = await openTickets([{ note: 'paper' }, { note: 'online' }], 'win,1000,2500,');
  await selectOption(app.user, 'Keep both');

  await pressButton(app.user, 'Continue');

  expect(await confirmImport(app)).toEqual([0, 2500]);
});

it('says that separate tickets replace a logged total', async () => {
  await openTickets([{ note: 'wet track' }], 'win,600,0,5', 'win,400,0,7');

  expect(
    await screen.findByText('The 2 tickets replace your bet, and keep its note.'),
  ).toBeOnTheScreen();
});

describe('a duplicate', () => {
  it('can be added anyway', async () => {
    const { user, database } = await openTickets([{}], 'win,1000,0,');

    await pressButton(user, 'Add anyway');
    await pressButton(user, 'Import 1 bet');

    expect(await listAllBets(database)).toHaveLength(2);
  });

  it('can be skipped again', async () => {
    const { user } = await openTickets([{}], 'win,1000,0,');
    await pressButton(user, 'Add anyway');

    await pressButton(user, 'Don’t add');

    expect(await screen.findByText('1 duplicate skipped.')).toBeOnTheScreen();
  });
});
