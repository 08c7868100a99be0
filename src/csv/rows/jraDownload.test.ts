import { JRA_HEADER, previewCsv, readCsv, readSample } from '@test/csv/csvPipeline';
import { createTestDatabase } from '@test/database/testDatabase';

const COMBINED_HEADER = JRA_HEADER.replace('払戻金額,返還金額', '払戻／返還金額');

function readTicket(header, ticketCells) {
  return readCsv(`${header}\n20261227,0001,01,阪神,日,7,${ticketCells}`);
}

it('keeps the method and the selection as the note', async () => {
  const { tickets } = await readTicket(JRA_HEADER, '馬連ＢＯＸ,01；04；09,100／300,―,―,0,0');

  expect(tickets).toMatchObject([{ betType: 'quinella', note: 'BOX 01；04；09' }]);
});

it('subtracts a partial refund from the stake', async () => {
  const { tickets } = await readTicket(
    JRA_HEADER,
    'ワイドＢＯＸ,02；06；13,200／600,的中02―06／返還13,450,900,400',
  );

  expect(tickets).toMatchObject([{ stakeYen: 200, payoutYen: 900, refundYen: 400 }]);
});

it('rejects a fully refunded ticket that has a payout', async () => {
  const { invalidRows } = await readTicket(JRA_HEADER, '単勝,13,700,返還13,―,700,700');

  expect(invalidRows).toMatchObject([{ column: 'refund', reason: 'unclearRefund' }]);
});

it('lists a fully refunded ticket as refunded', async () => {
  const preview = await previewCsv(await createTestDatabase(), readSample('jra-sunday.csv'));

  expect(preview.refundedRows).toMatchObject([{ betType: 'win', refundYen: 700 }]);
});

it('creates no race for a fully refunded ticket', async () => {
  const { changes } = await previewCsv(
    await createTestDatabase(),
    readSample('jra-12-columns.csv'),
  );

  expect(changes.newRaces.map((race) => race.name.en)).toEqual(['Tokyo 4R', 'Kochi 6R']);
});

describe('the layout with one column for payout and refund', () => {
  it.each([
    ['a payout', '200／600,的中02―06,450,900', { stakeYen: 600, payoutYen: 900 }],
    ['a refund', '200／600,返還13,―,400', { stakeYen: 200, payoutYen: 0 }],
    [
      'both, split by the dividend',
      '200／600,的中02―06／返還13,450,1300',
      { stakeYen: 200, payoutYen: 900 },
    ],
  ])('reads %s', async (_description, amountCells, amounts) => {
    const { tickets } = await readTicket(COMBINED_HEADER, `ワイドＢＯＸ,02；06；13,${amountCells}`);

    expect(tickets).toMatchObject([amounts]);
  });

  it('rejects a payout and refund that it cannot split', async () => {
    const { invalidRows } = await readTicket(
      COMBINED_HEADER,
      'ワイドＢＯＸ,02；06；13,200／600,的中02―06／返還13,―,1300',
    );

    expect(invalidRows).toMatchObject([{ value: '1300', reason: 'unclearRefund' }]);
  });

  it('is refused without the column that tells them apart', async () => {
    const { refusal } = await readTicket(
      COMBINED_HEADER.replace('的中／返還', ''),
      '単勝,13,700,,―,700',
    );

    expect(refusal).toEqual({ reason: 'missingColumns', columns: ['payout'] });
  });
});
