import { screen } from '@testing-library/react-native';

import { addTestBet, addTestRace } from '@test/database/testDatabase';
import { renderApp } from '@test/screens/renderApp';

function renderWithBets(...bets) {
  return renderApp({
    seedDatabase: (database) => Promise.all(bets.map((bet) => addTestBet(database, bet))),
  });
}

it('states the count and stake of the pending bets', async () => {
  await renderWithBets({ isPending: true }, { stakeYen: 500, isPending: true }, {});

  expect(
    await screen.findByRole('button', { name: /^2 bets await results, ¥1,500,/ }),
  ).toBeOnTheScreen();
});

it("shows today's profit on a day with bets", async () => {
  await renderApp({
    seedDatabase: async (database) => {
      const race = await addTestRace(database, { date: '2027-01-09' });
      await addTestBet(database, { raceId: race.id, payoutYen: 2500 });
      await addTestBet(database);
    },
  });

  expect(await screen.findByLabelText('Today +1,500, 1 bet')).toBeOnTheScreen();
});

it('counts a fully refunded bet in no figure', async () => {
  await renderWithBets({ stakeYen: 0, refundYen: 700 }, {});

  expect(await screen.findByLabelText('Profit −1,000, 1 bet')).toBeOnTheScreen();
});

it.each([
  ['a pending bet', { isPending: true }, 'Pending'],
  ['a fully refunded bet', { stakeYen: 0, refundYen: 700 }, 'Refunded'],
  ['a partial refund', { refundYen: 400 }, /¥400\srefunded/],
])('marks %s in its row', async (_description, bet, expectedText) => {
  await renderWithBets(bet);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the horses of a bet in its row', async () => {
  const selection = { method: 'wheel', keys: [4], keyPositions: [2], partners: [1, 8] };

  await renderWithBets({ betType: 'trifecta', selection });

  expect(await screen.findByLabelText('Wheel 1,8→4→1,8')).toBeOnTheScreen();
});
