import { createTestDatabase } from '@test/database/testDatabase';
import { matchTickets, PENDING } from '@test/import/matchTickets';

const TICKETS = [
  { stake: 500, selection: '1' },
  { stake: 300, selection: '2' },
  { stake: 200, selection: '3' },
];
const DAY_TICKETS = [
  { stake: 500, selection: '1' },
  { stake: 300, selection: '2', race_name: '2R', bet_type: 'place' },
  { stake: 200, selection: '3', course: '阪神' },
];
const DAY_TOTAL = { course: 'その他', race_name: '', bet_type: 'other' };

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe.each([
  ['stored', (total, tickets, answer) => matchTickets(database, [total], tickets, answer)],
  ['in the file', (total, tickets, answer) => matchTickets(database, tickets, [total], answer)],
])('a total that is %s', (_side, matchTotal) => {
  it('is replaced by its tickets', async () => {
    const { bets } = await matchTotal({}, TICKETS);

    expect(bets.map((bet) => bet.stakeYen)).toEqual([500, 300, 200]);
  });

  it('stays beside them when the user keeps both', async () => {
    const { bets } = await matchTotal({}, TICKETS, () => 'separate');

    expect(bets).toHaveLength(4);
  });

  it('adds its note to theirs', async () => {
    const { bets } = await matchTotal({ note: 'wet track' }, [
      { stake: 600, note: 'mine' },
      { stake: 400 },
    ]);

    expect(bets.map((bet) => bet.note)).toEqual(['mine wet track', 'wet track']);
  });

  it('does not hide a selection that was the whole note', async () => {
    const { bets } = await matchTotal({ note: 'wet track' }, [
      { stake: 600, note: '5' },
      { stake: 400 },
    ]);

    expect(bets[0].selection).toBe('05');
  });

  it('gives its payout to the first when none has one', async () => {
    const { bets } = await matchTotal({ payout: 2500 }, TICKETS);

    expect(bets.map((bet) => bet.payoutYen)).toEqual([2500, 0, 0]);
  });

  it('does not give its payout to a fully refunded ticket', async () => {
    const { bets } = await matchTotal({ payout: 2500 }, [
      { stake: 600, refund: 600 },
      { stake: 400 },
    ]);

    expect(bets.map((bet) => bet.payoutYen)).toEqual([0, 2500]);
  });

  it('leaves the payouts of tickets that have one', async () => {
    const { bets } = await matchTotal({ payout: 2500 }, [
      { stake: 600 },
      { stake: 400, payout: 2400 },
    ]);

    expect(bets.map((bet) => bet.payoutYen)).toEqual([0, 2400]);
  });

  it('settles pending tickets', async () => {
    const { bets } = await matchTotal({}, [
      { stake: 600, ...PENDING },
      { stake: 400, ...PENDING },
    ]);

    expect(bets.map((bet) => bet.isPending)).toEqual([false, false]);
  });

  it('may be net of a refund', async () => {
    const { bets } = await matchTotal({}, [{ stake: 900, refund: 300 }, { stake: 400 }]);

    expect(bets).toHaveLength(2);
  });

  it.each([
    ['every type', { bet_type: 'other' }, [{ stake: 600 }, { stake: 400, bet_type: 'trio' }]],
    ['every race', { race_name: '' }, [{ stake: 600 }, { stake: 400, race_name: '2R' }]],
    ['every course', DAY_TOTAL, DAY_TICKETS],
    ['one ticket', DAY_TOTAL, [{ selection: '5' }]],
  ])('can cover %s', async (_description, total, tickets) => {
    const { bets } = await matchTotal(total, tickets);

    expect(bets).toHaveLength(tickets.length);
  });

  it('is replaced by one ticket for each combination of its wheel', async () => {
    const wheel = { bet_type: 'quinella', stake: 900, selection: '3-7・9・12' };
    const tickets = ['3-7', '1-2', '3-9', '3-12'].map((selection) => ({
      bet_type: 'quinella',
      stake: 300,
      selection,
    }));

    const { bets } = await matchTotal(wheel, tickets);

    expect(bets.map((bet) => bet.stakeYen)).toEqual([300, 300, 300, 300]);
  });

  it('counts the payout of its winning horse once', async () => {
    const { bets } = await matchTotal({ selection: '3・8', payout: 3000 }, [
      { stake: 500, selection: '3', payout: 3000 },
      { stake: 500, selection: '8' },
    ]);

    expect(bets.map((bet) => bet.payoutYen)).toEqual([3000, 0]);
  });

  it('is replaced by two purchases of its one horse', async () => {
    const { bets } = await matchTotal({ selection: '3' }, [
      { stake: 600, selection: '3' },
      { stake: 400, selection: '3' },
    ]);

    expect(bets.map((bet) => bet.stakeYen)).toEqual([600, 400]);
  });

  it.each([
    ['is on another horse', { selection: '9' }, TICKETS],
    ['lacks one of their horses', { selection: '1・2' }, TICKETS],
    ['has a horse that they lack', { selection: '1・2・3・4' }, TICKETS],
    ['has horses, and they have none', { selection: '1・2' }, [{ stake: 600 }, { stake: 400 }]],
    ['has another stake', { stake: 900 }, TICKETS],
    ['is on one race of several', {}, DAY_TICKETS],
    ['is at one course of several', { race_name: '', bet_type: 'other' }, DAY_TICKETS],
    [
      'is fully refunded beside a payout',
      { refund: 1000 },
      [{ stake: 600, payout: 900 }, { stake: 400 }],
    ],
  ])('raises no question when it %s', async (_description, total, tickets) => {
    const { matchQuestions } = await matchTotal(total, tickets);

    expect(matchQuestions).toEqual([]);
  });

  it('is found among further tickets of its race', async () => {
    const { bets } = await matchTotal({}, [{ stake: 700, selection: '9' }, ...TICKETS]);

    expect(bets).toHaveLength(4);
  });

  it('is preselected as separate when only some tickets of its day add up', async () => {
    const { matchQuestions } = await matchTotal(DAY_TOTAL, [...DAY_TICKETS, { stake: 700 }]);

    expect(matchQuestions).toMatchObject([{ answer: 'separate' }]);
  });

  it('is proposed with other tickets when the user rejects the first', async () => {
    const rejectHorse9 = ({ rows, bets }) =>
      [...rows, ...bets].some((bet) => bet.note === '9') ? 'separate' : 'same';

    const { bets } = await matchTotal({}, [{ stake: 200, note: '9' }, ...TICKETS], rejectHorse9);

    expect(bets).toHaveLength(4);
  });
});

it('matches two totals of one race', async () => {
  const rows = [300, 300, 200, 200].map((stake, index) => ({ stake, selection: `${index + 1}` }));

  const { bets } = await matchTickets(database, [{ stake: 600 }, { stake: 400 }], rows);

  expect(bets).toHaveLength(4);
});

it('proposes a total whose net stake made it a duplicate that the user then overrode', async () => {
  const rows = [
    { stake: 300, selection: '1' },
    { stake: 300, selection: '9', refund: 300 },
  ];
  const addAnyway = ({ kind }) => (kind === 'certain' ? 'separate' : 'same');

  const { bets } = await matchTickets(database, [{ stake: 600, refund: 300 }], rows, addAnyway);

  expect(bets.map((bet) => bet.selection)).toEqual(['01', '09']);
});

it('gives tickets to the total with their horses before a total with none', async () => {
  const { bets } = await matchTickets(database, [{}, { selection: '1・2・3' }], TICKETS);

  expect(bets.map((bet) => bet.selection)).toEqual([null, '01', '02', '03']);
});
