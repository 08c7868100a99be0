import fc from 'fast-check';

import { importCsv, JRA_HEADER } from '@test/csv/csvPipeline';
import { createTestDatabase, listAllBets } from '@test/database/testDatabase';

/** When a download was made: before a scratch, between it and the race, or after the race. */
const STAGES = ['bought', 'scratched', 'settled'];

function createDownload(tickets, stage) {
  const rows = tickets.map(({ stakeYen, refundYen, payoutYen }, index) => {
    const payout = stage === 'settled' ? payoutYen : 0;
    const refund = stage === 'bought' ? 0 : refundYen;
    return `20261227,0001,01,阪神,日,7,馬連,01―0${index + 2},${stakeYen},―,―,${payout},${refund}`;
  });
  return [JRA_HEADER, ...rows].join('\n');
}

function sortAmounts(bets) {
  return bets.map(({ stakeYen, payoutYen }) => `${stakeYen} ${payoutYen}`).sort();
}

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe.each([[['settled', 'bought']], [['bought', 'settled', 'bought']]])(
  'importing the downloads %j one at a time',
  (stages) => {
    async function importDownloads(ticket) {
      for (const stage of stages) {
        await importCsv(database, createDownload([ticket], stage));
      }
    }

    it('counts a partly refunded ticket once', async () => {
      await importDownloads({ stakeYen: 1000, refundYen: 400, payoutYen: 900 });

      expect(await listAllBets(database)).toMatchObject([{ stakeYen: 600, payoutYen: 900 }]);
    });

    it('stores a fully refunded ticket once', async () => {
      await importDownloads({ stakeYen: 1000, refundYen: 1000, payoutYen: 0 });

      expect(await listAllBets(database)).toMatchObject([{ stakeYen: 0, refundYen: 1000 }]);
    });
  },
);

it('ends with the settled tickets after any sequence of downloads that includes them', async () => {
  // Few amounts, so that the net stake of one ticket is often the stake of another.
  const ticketArbitrary = fc
    .record({
      stakeYen: fc.constantFrom(100, 200, 300),
      refundYen: fc.constantFrom(0, 100, 200),
      payoutYen: fc.constantFrom(0, 900),
    })
    .filter(({ stakeYen, refundYen, payoutYen }) =>
      payoutYen > 0 ? refundYen < stakeYen : refundYen <= stakeYen,
    );
  const importsArbitrary = fc
    .array(fc.shuffledSubarray(STAGES, { minLength: 1 }), { maxLength: 4 })
    .filter((imports) => imports.flat().includes('settled'));

  const property = fc.asyncProperty(
    fc.array(ticketArbitrary, { minLength: 1, maxLength: 6 }),
    importsArbitrary,
    async (tickets, imports) => {
      await database.runTransaction((connection) => connection.execAsync('DELETE FROM bets'));
      const expectedBets = tickets.map((ticket) => ({
        ...ticket,
        stakeYen: ticket.stakeYen - ticket.refundYen,
      }));

      for (const stages of imports) {
        await importCsv(
          database,
          stages.map((stage) => createDownload(tickets, stage)),
        );
      }

      expect(sortAmounts(await listAllBets(database))).toEqual(sortAmounts(expectedBets));
    },
  );
  await fc.assert(property, { seed: 20270109, numRuns: 60 });
});
