import Encoding from 'encoding-japanese';

import { ignoreProgress } from '@/domain/progress';
import { createCsv, EXPORT_HEADER, JRA_HEADER, readContents, readCsv } from '@test/csv/csvPipeline';

import { readFiles } from './readFiles';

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
    ['a header that was sorted among the rows', [WIN_ROW, EXPORT_HEADER, TRIO_ROW].join('\n')],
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
      tickets: [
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

  expect((await readCsv(content)).tickets).toMatchObject([{ note: 'GⅢ髙ﾜｲﾄﾞ' }]);
});

it('reads quoted line breaks in a file of many chunks', async () => {
  const notes = Array.from({ length: 5000 }, (_, index) => `"${index}",\n次走`);
  const rows = notes.map((note) => `${TRIO_ROW}"${note.replaceAll('"', '""')}" `);

  const { tickets } = await readCsv(createCsv(...rows));

  expect(tickets.map((ticket) => ticket.note)).toEqual(notes);
});

describe('a refused file', () => {
  it.each([
    ['no bytes', '', { reason: 'empty' }],
    ['only empty cells', '\uFEFF,,\r\n', { reason: 'empty' }],
    ['only a header', createCsv(), { reason: 'empty' }],
    ['no header', `${WIN_ROW}\n${TRIO_ROW}`, { reason: 'noHeader' }],
    [
      'no payout column',
      CLEAN_TEXT.replace('payout', '回収率'),
      { reason: 'missingColumns', columns: ['payout'] },
    ],
    [
      'stakes in thousands',
      CLEAN_TEXT.replace('stake', '購入額(千円)'),
      { reason: 'missingColumns', columns: ['stake'] },
    ],
    [
      'two stake columns',
      CLEAN_TEXT.replace('note', '購入金額'),
      { reason: 'repeatedColumn', columns: ['stake'] },
    ],
    [
      'a stake beside a count of combinations and a total',
      '日付,競馬場,R,式別,金額,点数,合計,払戻\n2025/6/1,東京,5,馬連,100,6,600,0',
      { reason: 'repeatedColumn', columns: ['stake'] },
    ],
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
    ['the signature of .xlsx', Buffer.from('504b03041400', 'hex'), { reason: 'workbook' }],
    ['the signature of .xls', Buffer.from('d0cf11e0a1b1', 'hex'), { reason: 'workbook' }],
    [
      'Latin-1 text',
      Buffer.from(createCsv('2026-06-01,Oi,Café,win,100,0,'), 'latin1'),
      { reason: 'unknownEncoding' },
    ],
  ])('names the cause when it has %s', async (_description, content, expectedRefusal) => {
    expect((await readCsv(content)).refusal).toEqual(expectedRefusal);
  });

  it('is not read when it is over 20 MB', async () => {
    const file = { name: 'large.csv', sizeBytes: 20 * 1024 * 1024 + 1, readBytes: jest.fn() };

    const { refusedFiles } = await readFiles([file], '2027-01-09', ignoreProgress);

    expect(refusedFiles).toEqual([
      { name: 'large.csv', refusal: { reason: 'tooLarge', maxSizeMb: 20 } },
    ]);
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('is reported as unreadable when reading it fails', async () => {
    const file = {
      name: 'gone.csv',
      sizeBytes: 1,
      readBytes: () => Promise.reject(new Error('ENOENT')),
    };

    const { refusedFiles } = await readFiles([file], '2027-01-09', ignoreProgress);

    expect(refusedFiles).toEqual([{ name: 'gone.csv', refusal: { reason: 'unreadable' } }]);
  });

  it('does not affect the other picked files', async () => {
    expect(await readContents(['', CLEAN_TEXT])).toMatchObject({
      refusedFiles: [{ name: 'file-1.csv' }],
      ticketFiles: [{ name: 'file-2.csv' }],
      dateRange: { startDate: '2026-06-01', endDate: '2026-12-27' },
    });
  });
});

describe('the row limit', () => {
  it('accepts 200,000 rows', async () => {
    const { tickets } = await readCsv(createCsv(`${TRIO_ROW}\n`.repeat(200_000)));

    expect(tickets.length).toBe(200_000);
  });

  it('refuses 200,001 rows', async () => {
    const { refusal } = await readCsv(createCsv(`${TRIO_ROW}\n`.repeat(200_001)));

    expect(refusal).toEqual({ reason: 'tooManyRows', maxRowCount: 200_000 });
  });
});
