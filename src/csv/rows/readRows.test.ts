import { mapColumns } from '@/csv/columns/mapColumns';
import { countRowsWithBlankCells } from '@/csv/rows/repeatBlankCells';
import { createCsv, EXPORT_HEADER, readSample } from '@test/csv/csvPipeline';
import { createTable, readCells, readCsv } from '@test/csv/readCsv';

const WIN_ROW = '2026-12-27,中山,9R,win,1000,0,';

function createExport(...lines) {
  return `\uFEFF${createCsv(...lines)}`;
}

describe('an invalid row', () => {
  it('has its spreadsheet row number, date, race and stake', async () => {
    const rows = createCsv(`${WIN_ROW}"two\nlines"`, '', '2026-12-27,中山,10R,馬練,100／600,0,');

    expect((await readCsv(`Title\n${rows}`)).invalidRows).toEqual([
      {
        rowNumber: 5,
        date: '2026-12-27',
        raceText: '中山 10R',
        stakeYen: 600,
        field: 'betType',
        value: '馬練',
        reason: 'unknownBetType',
      },
    ]);
  });

  it('has no date and no stake when those cells are unreadable', async () => {
    expect((await readCells({ date: 'Sunday', stake: 'abc' })).invalidRows).toMatchObject([
      { date: null, stakeYen: null },
    ]);
  });

  it.each([
    ['1000,10,500,', '10,500'],
    ['1000,0,slow start, wide', 'slow start, wide'],
  ])('ending in %s names the value that an unquoted comma split', async (rowEnd, value) => {
    const { invalidRows } = await readCsv(createCsv(`2026-12-27,中山,9R,win,${rowEnd}`));

    expect(invalidRows).toMatchObject([{ value, reason: 'extraCells' }]);
  });

  it.each(['馬練', ''])(
    'with the bet type %j is no total row because of its note',
    async (text) => {
      expect((await readCells({ bet_type: text, note: '合計3点' })).invalidRows).toHaveLength(1);
    },
  );

  it.each(['2026-12-27,中山,9R,,500,0,', ',,,,500,0,'])(
    '%s is listed beside a summary box',
    async (row) => {
      const { invalidRows } = await readCsv(`${EXPORT_HEADER},,,\n${row},,合計,9500`);

      expect(invalidRows).toMatchObject([{ stakeYen: 500, reason: 'required' }]);
    },
  );

  it('is listed when it is a bet above the header', async () => {
    const { invalidRows } = await readCsv(['Title', WIN_ROW, EXPORT_HEADER, WIN_ROW].join('\n'));

    expect(invalidRows).toMatchObject([{ rowNumber: 2, reason: 'aboveHeader', stakeYen: 1000 }]);
  });
});

describe('a payout of 10 before the note 500', () => {
  const ROW = '2026-12-27,中山,9R,win,1000,10,500';

  it('is ambiguous outside an export', async () => {
    expect((await readCsv(createCsv(ROW))).invalidRows).toMatchObject([
      { value: '10,500', reason: 'ambiguousPayout' },
    ]);
  });

  it.each([
    ['an export', createExport(ROW)],
    ['a tab-separated file', createCsv(ROW).replaceAll(',', '\t')],
  ])('is read as written in %s', async (_description, content) => {
    expect((await readCsv(content)).validRows).toMatchObject([{ payoutYen: 10, note: '500' }]);
  });
});

describe('a last row that lacks its note cell', () => {
  const ROW = '2026-12-27,中山,9R,win,1000,10';

  it('is truncated in an export, when it has no line ending', async () => {
    expect((await readCsv(createExport(WIN_ROW, ROW))).invalidRows).toMatchObject([
      { rowNumber: 3, reason: 'truncated' },
    ]);
  });

  it('is listed even when it ends before its amounts', async () => {
    expect((await readCsv(createExport(WIN_ROW, '2026-1'))).invalidRows).toMatchObject([
      { reason: 'truncated' },
    ]);
  });

  it.each([
    ['with a line ending', createExport(ROW, '')],
    ['outside an export', createCsv(ROW)],
  ])('is valid %s', async (_description, content) => {
    expect((await readCsv(content)).validRows).toHaveLength(1);
  });
});

it.each([
  ['日付,レース,購入額,払戻', '2026/12/27,9R,500,0', '2026/12/27,小計,500,0'],
  ['日付,購入額,払戻,メモ', '2026/12/27,500,0,', '2026/12/31,500,0,年間合計'],
])('drops a dated total below %s, which has no bet type', async (...lines) => {
  expect(await readCsv(lines.join('\n'))).toMatchObject({
    validRows: [{ rowNumber: 2 }],
    invalidRows: [],
  });
});

it.each(['平均ペース', '合計3点だけ', 'Total disaster'])(
  'keeps a daily total with the note %s',
  async (note) => {
    const { validRows } = await readCsv(`日付,購入額,払戻,メモ\n2026/12/27,500,0,${note}`);

    expect(validRows).toMatchObject([{ note }]);
  },
);

it('finds a profit of 10 before the note 500 ambiguous', async () => {
  const { invalidRows } = await readCsv('日付,購入額,収支,メモ\n2026/12/27,500,+10,500');

  expect(invalidRows).toMatchObject([{ value: '+10,500', reason: 'ambiguousPayout' }]);
});

it('reads a file with no header from its first row', async () => {
  const { validRows } = await readCsv('2026/12/27,500,0\n2026/12/28,300,900', {
    fields: ['date', 'stake', 'payout'],
  });

  expect(validRows.map((row) => row.stakeYen)).toEqual([500, 300]);
});

describe('blank cells that repeat the row above', () => {
  async function listRaces(...lines) {
    const content = ['日付,競馬場,R,レース名,券種,購入額,払戻', ...lines].join('\n');
    const { validRows } = await readCsv(content, { repeatsBlankCells: true });
    return validRows.map(({ race }) => `${race.date} ${race.courseId} ${race.name.en}`);
  }

  const FIRST_ROW = '2026/12/26,中山,9,葉牡丹賞,単勝,100,0';

  it('make every row of merged-cells.csv readable', async () => {
    const { validRows } = await readCsv(readSample('layouts/merged-cells.csv'), {
      repeatsBlankCells: true,
    });

    expect(validRows.map(({ race, stakeYen }) => [race.raceNumber, stakeYen])).toEqual([
      [11, 1000],
      [11, 500],
      [12, 300],
    ]);
  });

  it.each([
    ['every blank cell', ',,,,複勝,100,0', '2026-12-26 nakayama 葉牡丹賞'],
    ['no name under another number', ',,10,,複勝,100,0', '2026-12-26 nakayama Nakayama 10R'],
    ['no race on another date', '2026/12/27,,,,複勝,100,0', '2026-12-27 nakayama Whole day'],
    ['only the date of a WIN5', ',,,,WIN5,100,0', '2026-12-26 other Whole day'],
  ])('repeat %s', async (_description, row, expectedRace) => {
    expect((await listRaces(FIRST_ROW, row))[1]).toBe(expectedRace);
  });

  it('skip an empty row and a subtotal', async () => {
    expect(await listRaces(FIRST_ROW, ',,,,,,', '小計,,,,,100,0', ',,,,複勝,100,0')).toEqual([
      '2026-12-26 nakayama 葉牡丹賞',
      '2026-12-26 nakayama 葉牡丹賞',
    ]);
  });

  it('are counted without total rows', async () => {
    const table = await createTable(createCsv(WIN_ROW, ',,,place,100,0,', '合計,,,,1100,0,'));

    expect(countRowsWithBlankCells(table, mapColumns(table))).toBe(1);
  });
});

// A pattern that backtracks over such a cell exceeds the test's timeout.
describe('an oversized cell', () => {
  const SPACED_TEXT = `1${' '.repeat(200_000)}x`;

  it.each([
    'date',
    'course',
    'race_name',
    'race_number',
    'bet_type',
    'stake',
    'payout',
    'distance',
    'selection',
    'note',
  ])('is too long as the %s', async (header) => {
    expect((await readCells({ [header]: SPACED_TEXT })).invalidRows).toMatchObject([
      { reason: 'tooLong' },
    ]);
  });

  it('does not hide the rows around a line of 2 MB of commas', async () => {
    const { validRows } = await readCsv(createCsv(WIN_ROW, ','.repeat(2_000_000), WIN_ROW));

    expect(validRows).toHaveLength(2);
  });

  it('is too long as a quoted note of a million lines', async () => {
    const { invalidRows } = await readCsv(createCsv(`${WIN_ROW}"${'a\n'.repeat(1_000_000)}"`));

    expect(invalidRows).toMatchObject([{ field: 'note', reason: 'tooLong' }]);
  });
});
