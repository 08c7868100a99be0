import { JRA_HEADER } from '@test/csv/csvPipeline';
import { readCells, readCsv } from '@test/csv/readCsv';

it.each([
  ['"7,000"', 7000],
  ['100／600', 600],
  ['１０００', 1000],
  ['"¥1,000"', 1000],
  ['"\\1,000"', 1000],
  ['1000円', 1000],
  ['1000.00', 1000],
])('reads the stake %s as %d', async (stake, stakeYen) => {
  expect((await readCells({ stake })).validRows).toMatchObject([{ stakeYen }]);
});

it.each(['', '-', '―', '¥ -', 'ハズレ', 'ﾊｽﾞﾚ', '不的中', '×'])(
  'reads the payout %j as a loss',
  async (payout) => {
    expect((await readCells({ payout })).validRows).toMatchObject([
      { payoutYen: 0, isPending: false },
    ]);
  },
);

it.each([
  ['2800', 3800],
  ['"+2,800"', 3800],
  ['0', 1000],
  ['-1000', 0],
  ['－１０００', 0],
  ['−400円', 600],
  ['"▲1,000"', 0],
  ['△400', 600],
  ['"-¥1,000"', 0],
  ['"¥-1,000"', 0],
  ['(400)', 600],
  ['ハズレ', 0],
])('reads the profit %s on a stake of 1,000 as the payout %d', async (profit, payoutYen) => {
  expect((await readCells({ payout: null, profit })).validRows).toMatchObject([{ payoutYen }]);
});

it.each([
  [{ 状態: '未確定' }, { isPending: true }],
  [{ status: 'pending' }, { isPending: true }],
  [{ payout: '結果待ち' }, { isPending: true, payoutYen: 0 }],
  [
    { 状態: '結果待ち', payout: null, 収支: '0' },
    { isPending: true, payoutYen: 0 },
  ],
  [
    { 状態: '未確定', payout: '2500' },
    { isPending: false, payoutYen: 2500 },
  ],
  [
    { 状態: '的中', payout: '2500', 収支: '99' },
    { isPending: false, payoutYen: 2500 },
  ],
  [{ 状態: 'ハズレ', payout: null, 収支: '-400' }, { payoutYen: 600 }],
  [
    { 状態: '返還', payout: null, 収支: '0' },
    { stakeYen: 0, refundYen: 1000, payoutYen: 0 },
  ],
  [{ refund: '400' }, { stakeYen: 600, refundYen: 400 }],
  [
    { refund: '400', payout: null, profit: '-600' },
    { stakeYen: 600, payoutYen: 0 },
  ],
  [
    { 状態: '返還', payout: '1000' },
    { stakeYen: 0, refundYen: 1000, payoutYen: 0 },
  ],
  [
    { 状態: '返還', payout: '400' },
    { stakeYen: 600, refundYen: 400, payoutYen: 0 },
  ],
  [{ payout: '返還' }, { stakeYen: 0, refundYen: 1000, payoutYen: 0 }],
  [{ refunded_stake: '400' }, { stakeYen: 1000, refundYen: 400 }],
  [
    { stake: '0', refunded_stake: '400' },
    { stakeYen: 0, refundYen: 400 },
  ],
])('reads %j as %j', async (cells, amounts) => {
  expect((await readCells(cells)).validRows).toMatchObject([amounts]);
});

it.each([
  [{ stake: 'abc' }, 'stake', 'notANumber'],
  [{ stake: '1e3' }, 'stake', 'notANumber'],
  [{ stake: '0x64' }, 'stake', 'notANumber'],
  [{ stake: '1.000' }, 'stake', 'notANumber'],
  [{ stake: '600／100' }, 'stake', 'notANumber'],
  [{ stake: '' }, 'stake', 'required'],
  [{ stake: '150' }, 'stake', 'notAMultiple'],
  [{ stake: '-100' }, 'stake', 'tooSmall'],
  [{ stake: '10000100' }, 'stake', 'tooLarge'],
  [{ stake: '0', refunded_stake: '0' }, 'stake', 'tooSmall'],
  [{ stake: '10000000', refunded_stake: '100' }, 'refundedStake', 'unclearRefund'],
  [{ payout: '155' }, 'payout', 'notAMultiple'],
  [{ payout: '250%' }, 'payout', 'notANumber'],
  [{ refund: '1100' }, 'refund', 'unclearRefund'],
  [{ refund: '150' }, 'refund', 'unclearRefund'],
  [{ refund: '1000', payout: '1000' }, 'refund', 'unclearRefund'],
  [{ payout: null, profit: '' }, 'profit', 'required'],
  [{ payout: null, profit: '-1100' }, 'profit', 'lossAboveStake'],
  [{ payout: null, profit: '5' }, 'profit', 'notAMultiple'],
  [{ payout: null, profit: '▲-100' }, 'profit', 'notANumber'],
])('rejects %j: its %s has the reason %s', async (cells, field, reason) => {
  expect(await readCells(cells)).toMatchObject({ validRows: [], invalidRows: [{ field, reason }] });
});

describe("JRA's layout with one column for payout and refund", () => {
  function readAmountCells(amountCells) {
    const header = JRA_HEADER.replace('払戻金額,返還金額', '払戻／返還金額');
    return readCsv(`${header}\n20261227,0001,01,阪神,日,7,ワイドＢＯＸ,02；06；13,${amountCells}`);
  }

  it.each([
    ['a payout', '200／600,的中02―06,450,900', { stakeYen: 600, payoutYen: 900 }],
    ['a refund', '200／600,返還13,―,400', { stakeYen: 200, payoutYen: 0 }],
    [
      'both, split by the dividend',
      '200／600,的中02―06／返還13,450,1300',
      { stakeYen: 200, payoutYen: 900 },
    ],
  ])('gives %s', async (_description, amountCells, amounts) => {
    expect((await readAmountCells(amountCells)).validRows).toMatchObject([amounts]);
  });

  it('rejects a payout and refund that it cannot split', async () => {
    const { invalidRows } = await readAmountCells('200／600,的中02―06／返還13,―,1300');

    expect(invalidRows).toMatchObject([{ value: '1300', reason: 'unclearRefund' }]);
  });
});
