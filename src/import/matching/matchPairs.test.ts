import { createTestDatabase } from '@test/database/testDatabase';
import { matchTickets, PENDING } from '@test/import/matchTickets';

const HORSE_5 = { selection: '5' };

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('a row and a bet', () => {
  describe.each([
    ['on different horses', HORSE_5, { selection: '9' }],
    ['on different horses, one in a note', { note: '5' }, { selection: '9' }],
    ['on different horses, the row refunded', HORSE_5, { selection: '13', refund: 1000 }],
    ['of which the row is fully refunded and the bet paid', { payout: 2500 }, { refund: 1000 }],
    ['of which the bet is fully refunded and the row paid', { refund: 1000 }, { payout: 2500 }],
    ['on two named races', { race_name: '特別A' }, { race_name: '特別B' }],
    ['on an unnumbered race and at another course', { race_name: '特別' }, { course: '阪神' }],
  ])('%s', (_description, stored, row) => {
    it('are two tickets', async () => {
      expect((await matchTickets(database, [stored], [row])).bets).toHaveLength(2);
    });

    it('raise no question', async () => {
      expect((await matchTickets(database, [stored], [row])).matchQuestions).toEqual([]);
    });
  });

  it.each([
    [
      'equal selections in two notations',
      { bet_type: 'quinella', selection: 'BOX 1 2 3' },
      { bet_type: 'quinella', selection: '1-2 1-3 2-3' },
    ],
    ['equal selections and a payout only on the bet', { ...HORSE_5, payout: 2500 }, HORSE_5],
    ['a selection on one side and equal payouts', { payout: 2500 }, { ...HORSE_5, payout: 2500 }],
    ['unreadable text against a selection', { selection: '本命' }, HORSE_5],
    ['a refund only on the bet', { ...HORSE_5, refund: 1000 }, HORSE_5],
    ['a settled bet and a pending row', HORSE_5, { ...HORSE_5, ...PENDING }],
  ])('with %s are a duplicate', async (_description, stored, row) => {
    const { duplicates } = await matchTickets(database, [stored], [row]);

    expect(duplicates).toMatchObject([{ kind: 'certain' }]);
  });

  it.each([
    ['two different payouts', { ...HORSE_5, payout: 2500 }, { ...HORSE_5, payout: 25000 }, 'same'],
    ['a pending bet and a winning row', PENDING, { ...HORSE_5, payout: 2500 }, 'same'],
    ['a full refund on one side', {}, { ...HORSE_5, refund: 1000 }, 'same'],
    ['a stored winner and a loser with no selection', { payout: 2500 }, {}, 'same'],
    ['a stored winner and a pending row', { payout: 2500 }, { ...HORSE_5, ...PENDING }, 'same'],
    ['a stored winner and a loser with a selection', { payout: 2500 }, HORSE_5, 'separate'],
  ])('with %s are a question', async (_description, stored, row, answer) => {
    const { matchQuestions } = await matchTickets(database, [stored], [row]);

    expect(matchQuestions).toMatchObject([{ kind: 'alike', answer }]);
  });
});

describe('as one ticket, the bet', () => {
  it.each([
    ['gains the selection', {}, HORSE_5, { selection: '05' }],
    ['gains the selection in a note', {}, { note: '5' }, { selection: '05', note: '' }],
    ['gains the payout', { note: 'mine' }, { payout: 2500 }, { payoutYen: 2500, note: 'mine' }],
    ['is settled by a losing row', PENDING, HORSE_5, { isPending: false }],
    ['stays pending with a pending row', PENDING, { ...HORSE_5, ...PENDING }, { isPending: true }],
    ['keeps its payout', { payout: 2500 }, { payout: 25000 }, { payoutYen: 2500 }],
    ['takes a refund', {}, { refund: 400 }, { stakeYen: 600, refundYen: 400 }],
    ['takes a refund once', { stake: 600 }, { refund: 400 }, { stakeYen: 600, refundYen: 400 }],
    ['takes a full refund', PENDING, { refund: 1000 }, { stakeYen: 0, isPending: false }],
    ['keeps its refund', { refund: 400 }, { payout: 900 }, { stakeYen: 600, payoutYen: 900 }],
  ])('%s', async (_description, stored, row, expectedBet) => {
    const { bets } = await matchTickets(database, [stored], [row]);

    expect(bets).toMatchObject([expectedBet]);
  });

  it("takes the file's payout on request", async () => {
    const takePayout = () => 'sameWithFilePayout';

    const { bets } = await matchTickets(
      database,
      [{ payout: 2500 }],
      [{ payout: 25000 }],
      takePayout,
    );

    expect(bets).toMatchObject([{ payoutYen: 25000 }]);
  });
});

it("adds only the difference of an update to the preview's totals", async () => {
  const { summary } = await matchTickets(database, [{}], [{ payout: 900, refund: 400 }]);

  expect(summary.amounts).toEqual({ stakeYen: -400, payoutYen: 900 });
});

describe('among several candidates', () => {
  it('a bet takes its duplicate before a row with another payout', async () => {
    const rows = [{ payout: 2500 }, { note: 'from the file' }];

    const { matchQuestions } = await matchTickets(database, [{}], rows);

    expect(matchQuestions).toEqual([]);
  });

  it('the payout goes to the bet on the horses that hit', async () => {
    const createTickets = (...selections) =>
      selections.map((selection) => ({ bet_type: 'quinella', selection }));
    const rows = createTickets('3-12', '3-9', '3-7');
    rows[2].payout = 6200;

    const { bets } = await matchTickets(database, createTickets('3-7', '3-9', '3-12'), rows);

    expect(bets.map((bet) => bet.payoutYen)).toEqual([6200, 0, 0]);
  });

  it('a winning row takes the pending bet, and leaves the lost paper ticket', async () => {
    const { bets } = await matchTickets(database, [{}, PENDING], [{ ...HORSE_5, payout: 2500 }]);

    expect(bets.map((bet) => bet.payoutYen)).toEqual([0, 2500]);
  });

  it('a losing row takes the lost bet, and leaves the pending one', async () => {
    const { bets } = await matchTickets(database, [PENDING, {}], [HORSE_5]);

    expect(bets.map((bet) => bet.isPending)).toEqual([true, false]);
  });

  it('a winning row takes the bet with its note', async () => {
    const stored = [{ note: 'first' }, { note: 'second' }];

    const { bets } = await matchTickets(database, stored, [{ note: 'second', payout: 2500 }]);

    expect(bets.map((bet) => bet.payoutYen)).toEqual([0, 2500]);
  });

  it('a partly refunded row leaves the bet with its net stake to another row', async () => {
    const rows = [{ refund: 400 }, { stake: 600, payout: 900 }];

    const { bets } = await matchTickets(database, [{ stake: 600 }, {}], rows);

    expect(bets).toMatchObject([
      { refundYen: 0, payoutYen: 900 },
      { refundYen: 400, payoutYen: 0 },
    ]);
  });

  it('a row with no selection leaves the bet with none to a row that has one', async () => {
    const stored = [{ note: 'mine' }, { selection: '9' }];

    const { bets } = await matchTickets(database, stored, [{}, HORSE_5]);

    expect(bets).toHaveLength(2);
  });
});

describe('questions', () => {
  const separatePaperTicket = ({ bets }) => (bets[0].note === 'paper' ? 'separate' : 'same');

  it('are answered one by one', async () => {
    const stored = [PENDING, { race_name: '2R', note: 'paper' }];
    const rows = [{ payout: 2500 }, { race_name: '2R', payout: 3000 }];

    const { bets } = await matchTickets(database, stored, rows, separatePaperTicket);

    expect(bets.map((bet) => bet.payoutYen)).toEqual([2500, 0, 3000]);
  });

  it('propose the next candidate when the user keeps both', async () => {
    const stored = [{ note: 'paper' }, { note: 'online' }];

    const { bets } = await matchTickets(database, stored, [{ payout: 2500 }], separatePaperTicket);

    expect(bets.map((bet) => bet.payoutYen)).toEqual([0, 2500]);
  });

  it('do not propose a bet that equals the one that the user kept', async () => {
    const stored = [{ note: 'paper' }, { note: 'paper' }];

    const { matchQuestions } = await matchTickets(
      database,
      stored,
      [{ payout: 2500 }],
      separatePaperTicket,
    );

    expect(matchQuestions).toHaveLength(1);
  });
});

describe('with a race that has no number', () => {
  const NAMED = { race_name: '2歳未勝利' };

  it.each([
    ['a named race', NAMED],
    ['a whole day', { race_name: '' }],
    ['no course', { course: 'その他', race_name: '', ...HORSE_5 }],
  ])('a bet on %s moves to the numbered race of its row', async (_description, stored) => {
    const { bets } = await matchTickets(database, [stored], [HORSE_5]);

    expect(bets).toMatchObject([{ race: { courseId: 'nakayama', raceNumber: 1 } }]);
  });

  it('the other bets of that race stay on it', async () => {
    const { bets } = await matchTickets(database, [NAMED, { ...NAMED, stake: 300 }], [HORSE_5]);

    expect(bets.map((bet) => bet.race.raceNumber)).toEqual([1, null]);
  });

  it('a row and a bet on a numbered race are a question', async () => {
    const { matchQuestions } = await matchTickets(database, [HORSE_5], [NAMED]);

    expect(matchQuestions).toMatchObject([{ kind: 'unnumbered' }]);
  });

  it('a row that is a bet on a numbered race changes no record', async () => {
    const { plan } = await matchTickets(database, [HORSE_5], [NAMED]);

    expect(plan).toEqual({ raceOperations: [], betOperations: [] });
  });

  it('a bet takes the row with its payout', async () => {
    const rows = [HORSE_5, { race_name: '2R', selection: '7', payout: 1900 }];

    const { bets } = await matchTickets(database, [{ ...NAMED, payout: 1900 }], rows);

    expect(bets).toMatchObject([{ selection: '07', race: { raceNumber: 2 } }, { selection: '05' }]);
  });
});
