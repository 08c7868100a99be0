import { addTestBet, createTestDatabase, getBet } from '@test/database/testDatabase';

import { settleBets, undoSettlements } from './settlement';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.close());

it('leaves the payout of a bet that is already settled', async () => {
  const betId = await addTestBet(database, { payoutYen: 2500 });

  await settleBets(database, [{ betId, payoutYen: 0 }]);

  expect(await getBet(database, betId)).toMatchObject({ payoutYen: 2500 });
});

it('makes a settled bet pending again', async () => {
  const betId = await addTestBet(database, { isPending: true });
  const settlements = [{ betId, payoutYen: 2500 }];
  await settleBets(database, settlements);

  await undoSettlements(database, settlements);

  expect(await getBet(database, betId)).toMatchObject({ payoutYen: 0, isPending: true });
});

it('does not undo a settlement whose payout was corrected', async () => {
  const betId = await addTestBet(database, { payoutYen: 25_000 });

  await undoSettlements(database, [{ betId, payoutYen: 2500 }]);

  expect(await getBet(database, betId)).toMatchObject({ payoutYen: 25_000, isPending: false });
});
