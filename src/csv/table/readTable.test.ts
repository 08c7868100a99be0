import Encoding from 'encoding-japanese';

import { ignoreProgress } from '@/domain/progress';
import { createCsv, EXPORT_HEADER, JRA_HEADER } from '@test/csv/csvPipeline';
import { createTable, readCsv, readFileError } from '@test/csv/readCsv';

import { readSourceFile } from './readTable';

const WIN_ROW = '2026-12-27,中山,有馬記念,win,1000,2500,本命';
const TRIO_ROW = '2026-06-01,大井,大井3R,trio,600,0,';
const CLEAN_TEXT = createCsv(WIN_ROW, TRIO_ROW);

function mapCells(transformCells) {
  return CLEAN_TEXT.split('\r\n')
    .map((line) => transformCells(line.split(',')).join(','))
    .join('\r\n');
}

describe('a file that was saved another way', () => {
  it.each([
    ['a byte order mark before date', `\uFEFF${CLEAN_TEXT}`],
    ['UTF-16LE', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le').swap16()],
    [
      'Shift_JIS',
      Buffer.from(Encoding.convert(CLEAN_TEXT, { from: 'UNICODE', to: 'SJIS', type: 'array' })),
    ],
    ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
    [
      'tabs, a title and 1,000',
      `収支, 2026\n${CLEAN_TEXT.replaceAll(',', '\t').replace('1000', '1,000')}`,
    ],
    ['CR line endings', CLEAN_TEXT.replaceAll('\r\n', '\r')],
    ['mixed line endings', `${EXPORT_HEADER}\r\n${WIN_ROW}\n${TRIO_ROW}\r\n`],
    ['the header on line 3', `My bets\n\n${CLEAN_TEXT}`],
    ['a summary above the header', `Stake,Payout\n1600,2500\n${CLEAN_TEXT}`],
    [
      'empty rows and unused formulas',
      createCsv(WIN_ROW, '', ',,,,,,', TRIO_ROW, ',,,,0,0,#DIV/0!'),
    ],
    [
      'total rows',
      createCsv(WIN_ROW, '2026-12-27,,,小計,1000,2500,', TRIO_ROW, 'Total,,,,1600,2500,'),
    ],
    [
      'summary rows',
      createCsv(
        WIN_ROW,
        TRIO_ROW,
        '合　計,,,2,1600,2500,',
        '平均,,,,800,1250,',
        'Total (2 bets),,,,1600,2500,',
      ),
    ],
    ['a summary with dates above the header', `Date,Stake,Payout\nTotal,1600,2500\n${CLEAN_TEXT}`],
    ['a repeated header', createCsv(WIN_ROW, `\uFEFF${EXPORT_HEADER}`, TRIO_ROW)],
    ['an extra column', mapCells((cells) => ['jockey', ...cells])],
    ['reordered columns', mapCells((cells) => cells.reverse())],
    ['quotes around every cell', `\uFEFF${mapCells((cells) => cells.map((cell) => `"${cell}"`))}`],
    ['spaces around every cell', mapCells((cells) => cells.map((cell) => ` ${cell} `))],
    ['a delimiter after each row', createCsv(`${WIN_ROW},`, `${TRIO_ROW},`)],
    ['no empty cells at the end of a row', CLEAN_TEXT.replace(/,$/, '')],
    ['upper-case headers', CLEAN_TEXT.replace(EXPORT_HEADER, EXPORT_HEADER.toUpperCase())],
    [
      'Japanese headers',
      CLEAN_TEXT.replace(EXPORT_HEADER, '日付,競馬場,レース名,券種,購入額（円）,払戻金,メモ'),
    ],
    ['month-first dates', CLEAN_TEXT.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$2/$3/$1')],
    ['day-first dates', CLEAN_TEXT.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1')],
  ])('is read the same with %s', async (_description, content) => {
    expect(await readCsv(content)).toMatchObject({
      validRows: [
        {
          race: { date: '2026-12-27', name: { ja: '有馬記念' } },
          stakeYen: 1000,
          payoutYen: 2500,
          note: '本命',
        },
        {
          race: { date: '2026-06-01', courseId: 'oi', raceNumber: 3 },
          betType: 'trio',
          stakeYen: 600,
        },
      ],
      invalidRows: [],
    });
  });
});

it('reads GⅢ, 髙 and half-width kana in Shift_JIS', async () => {
  const noteBytes = Buffer.from([0x47, 0x87, 0x56, 0xfb, 0xfc, 0xdc, 0xb2, 0xc4, 0xde]);
  const content = Buffer.concat([Buffer.from(createCsv('2026-06-01,Oi,3R,win,100,0,')), noteBytes]);

  expect((await readCsv(content)).validRows).toMatchObject([{ note: 'GⅢ髙ﾜｲﾄﾞ' }]);
});

it('reads quoted line breaks in a file of many chunks', async () => {
  const notes = Array.from({ length: 10_000 }, (_, index) => `"${index}",\n次走`);
  const rows = notes.map((note) => `${TRIO_ROW}"${note.replaceAll('"', '""')}" `);

  const { validRows } = await readCsv(createCsv(...rows));

  expect(validRows.map((row) => row.note)).toEqual(notes);
});

describe('a table with unknown headers', () => {
  it('starts at the first wide row, below a title', async () => {
    const table = await createTable(
      '2026年\n\nいつ\tどこ\tいくら\t戻り\n2026/6/1\t大井\t1,000\t2,500',
    );

    expect(table).toMatchObject({ delimiter: '\t', firstRowIndex: 2, hasHeader: true });
  });

  it('has no header when its first row holds an amount', async () => {
    const table = await createTable(`${WIN_ROW}\n${TRIO_ROW}`);

    expect(table).toMatchObject({ delimiter: ',', firstRowIndex: 0, hasHeader: false });
  });
});

describe('a file that cannot be read', () => {
  const EXPORT_BYTES = Buffer.from(`\uFEFF${CLEAN_TEXT}\r\n`);

  it.each([
    ['no bytes', '', { reason: 'empty' }],
    ['only empty cells', '\uFEFF,,\r\n', { reason: 'empty' }],
    ['only a header', createCsv(), { reason: 'empty' }],
    ['prose', 'Dear diary,\nI lost again.', { reason: 'notATable' }],
    ['a second table', createCsv(WIN_ROW, JRA_HEADER), { reason: 'secondHeader', rowNumber: 3 }],
    [
      'an unclosed quote',
      createCsv(WIN_ROW, `${TRIO_ROW}"note`, WIN_ROW),
      { reason: 'unclosedQuote', rowNumber: 3 },
    ],
    [
      'a quote that hides a row',
      createCsv(`${TRIO_ROW}"◎" 本命`, `${TRIO_ROW}"note"`),
      { reason: 'unclosedQuote', rowNumber: 2 },
    ],
    [
      'Latin-1 text',
      Buffer.from(createCsv('2026-06-01,Oi,Café,win,100,0,'), 'latin1'),
      { reason: 'damagedText' },
    ],
  ])('has its cause named when it has %s', async (_description, content, expectedError) => {
    expect(await readFileError(content)).toEqual(expectedError);
  });

  it.each([
    ['.xlsx', '504b03041400', 'workbook'],
    ['.xls', 'd0cf11e0a1b1', 'workbook'],
    ['JPEG', 'ffd8ffe000104a464946', 'image'],
    ['PNG', '89504e470d0a1a0a0000', 'image'],
    ['HEIC', '000000186674797068656963', 'image'],
    ['WebP', '524946460a00000057454250', 'image'],
    ['PDF', '255044462d312e370a', 'pdf'],
  ])('is recognised by the signature of %s', async (_format, hex, reason) => {
    expect(await readFileError(Buffer.from(hex, 'hex'))).toEqual({ reason });
  });

  it.each([0x00, 0x80, 0xc3, 0xff])(
    'is damaged when an export has the byte %d in a row',
    async (byte) => {
      const bytes = Buffer.from(EXPORT_BYTES).fill(byte, 56, 57);

      expect(await readFileError(bytes)).toEqual({ reason: 'damagedText' });
    },
  );

  it('is not loaded when it is over 20 MB', async () => {
    const file = { sizeBytes: 20 * 1024 * 1024 + 1, readBytes: () => Promise.reject(new Error()) };

    expect((await readSourceFile(file, ignoreProgress)).error).toEqual({
      reason: 'tooLarge',
      maxSizeMb: 20,
    });
  });

  it('is unreadable when loading it fails', async () => {
    const file = { sizeBytes: 1, readBytes: () => Promise.reject(new Error('ENOENT')) };

    expect((await readSourceFile(file, ignoreProgress)).error).toEqual({ reason: 'unreadable' });
  });
});

describe('the row limit', () => {
  const createRows = (rowCount) => createCsv(`${TRIO_ROW}\n`.repeat(rowCount));

  it('accepts 200,000 rows', async () => {
    expect((await readCsv(createRows(200_000))).validRows.length).toBe(200_000);
  });

  it('rejects 200,001 rows', async () => {
    expect(await readFileError(createRows(200_001))).toEqual({
      reason: 'tooManyRows',
      maxRowCount: 200_000,
    });
  });
});
