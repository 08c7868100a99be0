import { createCsv, EXPORT_HEADER, JRA_HEADER } from '@test/csv/csvPipeline';
import { createTable } from '@test/csv/readCsv';

import { mapColumns } from './mapColumns';
import {
  assignField,
  getMappingKey,
  listDefaultedFields,
  listIgnoredHeaders,
  listMissingFields,
} from './mapping';
import { needsColumnsStep } from './needsColumnsStep';

async function mapHeader(header, row = '2026/12/27,1,1') {
  const table = await createTable(`${header}\n${row}`);
  return { table, mapping: mapColumns(table) };
}

it.each([
  ['購入日,開催日,金額,払戻', [null, 'date', 'stake', 'payout']],
  ['日付,レース名,レース,購入額,収支', ['date', 'raceName', 'raceNumber', 'stake', 'profit']],
  ['日付,競馬場,馬場,コース,購入額,払戻', ['date', 'course', null, 'surface', 'stake', 'payout']],
  ['日付,金額,点数,総額,払戻', ['date', null, null, null, 'payout']],
])('maps %s to %j', async (header, fields) => {
  expect((await mapHeader(header)).mapping.fields).toEqual(fields);
});

it.each([
  ['no payout column', EXPORT_HEADER.replace('payout', '回収率'), ['payout']],
  ['stakes in thousands', EXPORT_HEADER.replace('stake', '購入額(千円)'), ['stake']],
  ['two stake columns', EXPORT_HEADER.replace('note', '購入金額'), ['stake']],
  ['two payout columns and a profit', '日付,購入額,払戻金,回収額,収支', ['payout']],
  ['a stake beside a count and a total', '日付,式別,購入金額,点数,合計,払戻', ['stake']],
  ['a combined amount and no outcome', '日付,式別,購入金額,払戻／返還金額', ['payout']],
  ['a profit for the payout', '日付,購入額,収支', []],
])('lists what a header with %s lacks', async (_description, header, missingFields) => {
  expect(listMissingFields((await mapHeader(header)).mapping)).toEqual(missingFields);
});

it('lists the course, race and bet type as defaulted when they have no column', async () => {
  const { mapping } = await mapHeader('日付,購入額,払戻額');

  expect(listDefaultedFields(mapping)).toEqual(['course', 'race', 'betType']);
});

it('lists the ignored headers as they are written', async () => {
  const { table, mapping } = await mapHeader(`${JRA_HEADER},,Odds`);

  expect(listIgnoredHeaders(table, mapping)).toEqual(['受付番号', '通番', 'Odds']);
});

describe('assigning a field', () => {
  it('takes it from the column that had it', () => {
    expect(assignField({ fields: ['stake', null] }, 1, 'stake').fields).toEqual([null, 'stake']);
  });

  it('adds any number of columns to the note', () => {
    expect(assignField({ fields: ['note', null] }, 1, 'note').fields).toEqual(['note', 'note']);
  });
});

describe('the Columns step', () => {
  it.each([
    ["JRA's download", JRA_HEADER, false],
    ['daily totals with every column read', '日付,競馬場,投資額,回収額,収支', false],
    ['a missing stake', '日付,競馬場,R,券種,払戻', true],
    ['no course and an unread column', '日付,どこ,R,券種,購入額,払戻', true],
    ['two course columns', '日付,場名,競馬場,R,券種,購入額,払戻', true],
  ])('for %s (%s) is needed: %s', async (_description, header, isExpected) => {
    const { table, mapping } = await mapHeader(header);

    expect(needsColumnsStep(table, mapping, false)).toBe(isExpected);
  });

  it('does not open for an unread column of a remembered mapping', async () => {
    const { table, mapping } = await mapHeader('日付,どこ,R,券種,購入額,払戻');

    expect(needsColumnsStep(table, mapping, true)).toBe(false);
  });

  it.each([
    [null, true],
    ['yearFirst', true],
    ['dayFirst', false],
  ])('for 6/1/2025 with the date order %s is needed: %s', async (dateOrder, isExpected) => {
    const { table, mapping } = await mapHeader('date,stake,payout', '6/1/2025,100,0');

    expect(needsColumnsStep(table, { ...mapping, dateOrder }, true)).toBe(isExpected);
  });
});

describe('the key of a mapping', () => {
  const getKey = async (content) => getMappingKey(await createTable(content));

  it('is the same under a title, in another letter case and with other rows', async () => {
    expect(await getKey('2027\nDAY,Out,In\n2027/1/4,200,0')).toBe(
      await getKey('day,out,in\n2026/1/4,100,0'),
    );
  });

  it('differs for another order of the headers', async () => {
    expect(await getKey('day,in,out\n2026/1/4,0,100')).not.toBe(
      await getKey('day,out,in\n2026/1/4,100,0'),
    );
  });

  it.each([
    ['an export', `\uFEFF${createCsv('2026-12-27,中山,9R,win,100,0,')}`],
    ['a file with no header', '2026/1/4,100,0'],
  ])('is null for %s', async (_description, content) => {
    expect(await getKey(content)).toBeNull();
  });
});
