import { createCsv, readCsv } from '@test/csv/csvPipeline';

const DEFAULT_CELLS = {
  date: '2026-12-27',
  course: 'Nakayama',
  race_name: 'Arima Kinen',
  bet_type: 'win',
  stake: '1000',
  payout: '0',
};

/** Reads a file of one row. cells adds columns to DEFAULT_CELLS, or replaces their text. */
function readRow(cells) {
  const row = { ...DEFAULT_CELLS, ...cells };
  return readCsv(`${Object.keys(row).join()}\n${Object.values(row).join()}`);
}

describe('a valid row', () => {
  it.each([
    ['"7,000"', 7000],
    ['100／600', 600],
    ['１０００', 1000],
    ['"¥1,000"', 1000],
    ['"\\1,000"', 1000],
    ['1000円', 1000],
    ['1000.00', 1000],
  ])('has the stake %s read as %d', async (stake, stakeYen) => {
    expect((await readRow({ stake })).tickets).toMatchObject([{ stakeYen }]);
  });

  it.each(['', '-', '―', '¥ -'])('has the payout %j read as 0', async (payout) => {
    expect((await readRow({ payout })).tickets).toMatchObject([{ payoutYen: 0 }]);
  });

  it.each([
    ['bracket_quinella', 'bracket_quinella'],
    ['Quinella Place', 'quinella_place'],
    ['TRIFECTA', 'trifecta'],
    ['枠複', 'bracket_quinella'],
    ['馬複', 'quinella'],
    ['ﾜｲﾄﾞ', 'quinella_place'],
    ['三連複', 'trio'],
    ['三連単', 'trifecta'],
    ['３連単フォーメーション', 'trifecta'],
  ])('has the bet type %s read as %s', async (text, betType) => {
    expect((await readRow({ bet_type: text })).tickets).toMatchObject([{ betType }]);
  });

  it.each([
    [{ race_name: '中山9R' }, { raceNumber: 9, name: { en: 'Nakayama 9R', ja: '中山9R' } }],
    [{ レース: '9' }, { raceNumber: 9, name: { en: 'Arima Kinen' } }],
    [{ race_name: '9.0' }, { raceNumber: 9, name: { ja: '中山9R' } }],
    [{ race_number: '9.0' }, { raceNumber: 9 }],
    [{ race_number: '-' }, { raceNumber: null }],
    [{ course: '東京（芝）' }, { courseId: 'tokyo' }],
    [
      { course: 'Sha Tin (Hong Kong)', race_name: '8R' },
      { courseId: 'overseas', raceNumber: 8, name: { en: 'Sha Tin (Hong Kong)' } },
    ],
    [{ race_name: '中山9R 葉牡丹賞' }, { raceNumber: 9, name: { ja: '葉牡丹賞' } }],
    [{ race_name: '１１Ｒ有馬記念' }, { raceNumber: 11, name: { ja: '有馬記念' } }],
    [{ race_name: '有馬記念（11R）' }, { raceNumber: 11, name: { ja: '有馬記念' } }],
    [{ race_name: '3rd Autumn Cup' }, { raceNumber: null, name: { en: '3rd Autumn Cup' } }],
    [{ course: '地方（大井）' }, { courseId: 'oi' }],
    [{ course: '5回中山8日' }, { courseId: 'nakayama' }],
    [{ course: '東　京' }, { courseId: 'tokyo' }],
    [{ course: 'Tokyo Racecourse' }, { courseId: 'tokyo' }],
    [
      { 馬場: '良', コース: '芝1600' },
      { surface: 'turf', distanceM: 1600 },
    ],
    [{ 距離: '芝・右 1600m(外)' }, { surface: 'turf', distanceM: 1600 }],
    [{ 距離: '障3000' }, { surface: null, distanceM: 3000 }],
    [{ 距離: 'ダ1200m' }, { surface: 'dirt', distanceM: 1200 }],
    [
      { grade: 'JpnⅢ', surface: '芝' },
      { grade: 'Jpn3', surface: 'turf' },
    ],
    [
      { grade: 'OP', surface: '障害' },
      { grade: null, surface: null },
    ],
  ])('has the race of %j read as %j', async (cells, race) => {
    expect((await readRow(cells)).tickets).toMatchObject([{ race }]);
  });

  it('takes its date from 開催日 rather than 購入日', async () => {
    const { tickets } = await readCsv(
      '購入日,開催日,場名,R,式別,金額,払戻\n2026/12/26,2026/12/27,中山,9,単勝,100,0',
    );

    expect(tickets).toMatchObject([{ race: { date: '2026-12-27' } }]);
  });

  it('keeps its 買い目 before its note', async () => {
    expect((await readRow({ 買い目: '3-7', note: '本線' })).tickets).toMatchObject([
      { note: '3-7 本線' },
    ]);
  });

  it('may have a note of 200 emoji', async () => {
    expect((await readRow({ note: '🐎'.repeat(200) })).tickets).toHaveLength(1);
  });
});

describe('an invalid row', () => {
  it.each([
    ['stake', 'abc', 'notANumber'],
    ['stake', '1e3', 'notANumber'],
    ['stake', '0x64', 'notANumber'],
    ['stake', '1.000', 'notANumber'],
    ['stake', '600／100', 'notANumber'],
    ['stake', '', 'required'],
    ['stake', '150', 'notAMultiple'],
    ['stake', '-100', 'tooSmall'],
    ['stake', '10000100', 'tooLarge'],
    ['payout', '155', 'notAMultiple'],
    ['payout', '250%', 'notANumber'],
    ['refund', '1100', 'unclearRefund'],
    ['refund', '150', 'unclearRefund'],
    ['date', '2025-02-30', 'notADate'],
    ['date', '2027-01-11', 'futureDate'],
    ['date', '6/1/2025', 'ambiguousDate'],
    ['date', '', 'required'],
    ['course', 'Ascot', 'unknownCourse'],
    ['course', '東亰（芝）', 'unknownCourse'],
    ['race_name', '', 'required'],
    ['race_number', '13', 'notARaceNumber'],
    ['distance_m', '16000', 'tooLarge'],
    ['bet_type', 'WIN5', 'unknownBetType'],
    ['bet_type', '枠単', 'unknownBetType'],
    ['bet_type', '枠連単', 'unknownBetType'],
    ['bet_type', 'トリプル馬単', 'unknownBetType'],
    ['bet_type', '3連複・単', 'unknownBetType'],
    ['bet_type', '単勝＋複勝', 'unknownBetType'],
  ])('with the %s %j has the reason %s', async (header, value, reason) => {
    expect(await readRow({ [header]: value })).toMatchObject({
      tickets: [],
      invalidRows: [{ value, reason }],
    });
  });

  it.each([
    ['note', 201],
    ['race_name', 101],
  ])('with a %s of %d characters is too long', async (header, length) => {
    const { invalidRows } = await readRow({ [header]: 'あ'.repeat(length) });

    expect(invalidRows).toMatchObject([{ reason: 'tooLong' }]);
  });

  it.each([
    ['1000,10,500,', '10,500'],
    ['1000,0,slow start, wide', 'slow start, wide'],
  ])('ending in %s names the value that an unquoted comma split', async (rowEnd, value) => {
    const { invalidRows } = await readCsv(createCsv(`2026-12-27,中山,9R,win,${rowEnd}`));

    expect(invalidRows).toMatchObject([{ value, reason: 'extraCells' }]);
  });

  it('is numbered as in a spreadsheet, where a line break in a cell starts no row', async () => {
    const rows = createCsv(
      '2026-12-27,中山,9R,win,100,0,"two\nlines"',
      '',
      '2026-12-27,中山,10R,win,abc,0,',
    );

    expect((await readCsv(`Title\n${rows}`)).invalidRows).toEqual([
      { rowNumber: 5, raceText: '10R', column: 'stake', value: 'abc', reason: 'notANumber' },
    ]);
  });

  it.each(['WIN5', ''])(
    'with the bet type %j is no total row because of its note',
    async (text) => {
      expect((await readRow({ bet_type: text, note: '合計3点' })).invalidRows).toHaveLength(1);
    },
  );

  it('is listed when it has only amounts, as below a merged cell', async () => {
    expect((await readCsv(createCsv(',,,,500,0,'))).invalidRows).toMatchObject([
      { column: 'date', reason: 'required' },
    ]);
  });
});
