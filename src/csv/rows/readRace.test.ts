import { createCsv } from '@test/csv/csvPipeline';
import { readCells, readCsv } from '@test/csv/readCsv';

const WHOLE_DAY = { raceNumber: null, nameSource: 'generated', name: { en: 'Whole day' } };

it.each([
  [{ race_name: '中山9R' }, { raceNumber: 9, name: { en: 'Nakayama 9R', ja: '中山9R' } }],
  [{ レース: '9' }, { raceNumber: 9, name: { en: 'Arima Kinen' } }],
  [{ race_name: '9.0' }, { raceNumber: 9, name: { ja: '中山9R' } }],
  [{ race_number: '9.0' }, { raceNumber: 9 }],
  [{ race_number: '-' }, { raceNumber: null }],
  [{ race_name: '中山9R 葉牡丹賞' }, { raceNumber: 9, name: { ja: '葉牡丹賞' } }],
  [{ race_name: '１１Ｒ有馬記念' }, { raceNumber: 11, name: { ja: '有馬記念' } }],
  [{ race_name: '有馬記念（11R）' }, { raceNumber: 11, name: { ja: '有馬記念' } }],
  [{ race_name: '3rd Autumn Cup' }, { raceNumber: null, name: { en: '3rd Autumn Cup' } }],
  [{ race_name: '' }, { ...WHOLE_DAY, courseId: 'nakayama' }],
  [{ race_name: null }, { ...WHOLE_DAY, courseId: 'nakayama' }],
  [{ race_name: 'レース指定なし' }, WHOLE_DAY],
  [
    { course: '', race_name: 'WIN5', bet_type: 'WIN5' },
    { ...WHOLE_DAY, courseId: 'other' },
  ],
  [
    { 馬場: '良', コース: '芝1600' },
    { surface: 'turf', distanceM: 1600 },
  ],
  [{ 距離: '芝・右 1600m(外)' }, { surface: 'turf', distanceM: 1600 }],
  [{ 距離: '障3000' }, { surface: 'jump', distanceM: 3000 }],
  [{ 距離: 'ダ1200m' }, { surface: 'dirt', distanceM: 1200 }],
  [{ 距離: '障3000', surface: '芝' }, { surface: 'jump' }],
  [
    { grade: 'JpnⅢ', surface: '芝' },
    { grade: 'Jpn3', surface: 'turf' },
  ],
  [
    { grade: 'OP', surface: '障害' },
    { grade: null, surface: 'jump' },
  ],
])('reads the race of %j as %j', async (cells, race) => {
  expect((await readCells(cells)).validRows).toMatchObject([{ race }]);
});

it.each([
  ['東京（芝）', 'tokyo'],
  ['地方（大井）', 'oi'],
  ['５回中山８日', 'nakayama'],
  ['東　京', 'tokyo'],
  ['Tokyo Racecourse', 'tokyo'],
  ['海外', 'overseas'],
  ['海外（シャティン）', 'overseas'],
  ['香港', 'overseas'],
  ['パリロンシャン（仏）', 'overseas'],
  ['Del Mar (U.S.A.)', 'overseas'],
  ['その他', 'other'],
])('reads the course %s as %s', async (course, courseId) => {
  expect((await readCells({ course })).validRows).toMatchObject([{ race: { courseId } }]);
});

it('names an overseas race after its course', async () => {
  const { validRows } = await readCells({ course: 'Sha Tin (Hong Kong)', race_name: '8R' });

  expect(validRows).toMatchObject([
    { race: { courseId: 'overseas', raceNumber: 8, name: { en: 'Sha Tin (Hong Kong)' } } },
  ]);
});

it.each([
  ['中山11R 有馬記念', { courseId: 'nakayama', raceNumber: 11, name: { ja: '有馬記念' } }],
  ['Hanshin 7R', { courseId: 'hanshin', raceNumber: 7 }],
  ['有馬記念(GⅠ)', { courseId: 'nakayama', raceNumber: null }],
  ['中山 有馬記念', { courseId: 'nakayama', name: { ja: '有馬記念' } }],
  ['日本ダービー', { courseId: 'other', name: { ja: '日本ダービー' } }],
  ['', { ...WHOLE_DAY, courseId: 'other' }],
])('reads %j on 2026-12-27 with no course column as %j', async (raceText, race) => {
  const { validRows } = await readCells({ course: null, race_name: raceText });

  expect(validRows).toMatchObject([{ race }]);
});

it('does not take the first word of an English name for a course', async () => {
  const { validRows } = await readCells({
    date: '2026-12-29',
    course: null,
    race_name: 'Tokyo Daishoten',
  });

  expect(validRows).toMatchObject([{ race: { courseId: 'oi' } }]);
});

it.each([
  ['course', '', 'required'],
  ['course', 'Ascot', 'unknownCourse'],
  ['course', '東亰（芝）', 'unknownCourse'],
  ['course', 'WINS(新宿)', 'unknownCourse'],
  ['course', '中山・阪神', 'unknownCourse'],
  ['race_name', 'あ'.repeat(101), 'tooLong'],
  ['race_number', '13', 'notARaceNumber'],
  ['distance_m', '16000', 'tooLarge'],
])('rejects the %s %j with the reason %s', async (header, value, reason) => {
  expect(await readCells({ [header]: value })).toMatchObject({
    validRows: [],
    invalidRows: [{ value, reason }],
  });
});

it('gives rows that state the same race one object', async () => {
  const { validRows } = await readCsv(
    createCsv(...['9R', '10R', '中山9R'].map((race) => `2026-12-27,中山,${race},win,100,0,`)),
  );

  expect(validRows[2].race).toBe(validRows[0].race);
});

it('reads equal race cells on the next date as another race', async () => {
  const { validRows } = await readCsv(
    createCsv('2026-12-26,中山,9R,win,100,0,', '2026-12-27,中山,9R,win,100,0,'),
  );

  expect(validRows.map(({ race }) => race.date)).toEqual(['2026-12-26', '2026-12-27']);
});

it('rejects a blank course below a WIN5 row with equal race cells', async () => {
  const { invalidRows } = await readCsv(
    createCsv('2026-12-27,,,WIN5,100,0,', '2026-12-27,,,win,100,0,'),
  );

  expect(invalidRows).toMatchObject([{ rowNumber: 3, field: 'course', reason: 'required' }]);
});

it('keeps two races of one name apart when their distances differ', async () => {
  const { validRows } = await readCsv(
    '日付,場名,レース名,距離,購入額,払戻\n2026/6/6,阪神,3歳未勝利,ダ1200,100,0\n2026/6/6,阪神,3歳未勝利,芝2400,100,0',
  );

  expect(validRows.map(({ race }) => race.distanceM)).toEqual([1200, 2400]);
});
