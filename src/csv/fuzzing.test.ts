import fc from 'fast-check';

import { parsePayoutCell, parseTotalStake } from '@/csv/cells/amountCells';
import { DATE_ORDERS, parseDate } from '@/csv/cells/dateCell';
import { mapColumns } from '@/csv/columns/mapColumns';
import { EXPORT_HEADER, JRA_HEADER, readSample } from '@test/csv/csvPipeline';
import { readCsv, readFileError } from '@test/csv/readCsv';

const SEED = 20270109;
const SAMPLE_OPTIONS = { seed: SEED, numRuns: 5000 };

/** Returns arbitrary Unicode texts, and validTexts with some characters replaced by fragments. */
function generateTexts(validTexts, fragments) {
  const editArbitrary = fc.tuple(fc.nat(), fc.nat(3), fc.constantFrom('', ...fragments));
  const editedTextArbitrary = fc
    .tuple(fc.constantFrom(...validTexts), fc.array(editArbitrary, { maxLength: 3 }))
    .map(([text, edits]) => {
      const characters = [...text];
      edits.forEach(([index, length, fragment]) =>
        characters.splice(index % (text.length + 1), length, fragment),
      );
      return characters.join('');
    });
  return fc.sample(fc.oneof(editedTextArbitrary, fc.string({ unit: 'binary' })), SAMPLE_OPTIONS);
}

/** Returns `value` for each result that passes isCorrect, the reason of each error, and any other value itself. */
function collectOutcomes(results, isCorrect) {
  return new Set(
    results.map((result) => {
      if (!result.isValid) {
        return result.reason;
      }
      return isCorrect(result.value) ? 'value' : result.value;
    }),
  );
}

it('parses any text to a real date that is not in the future, or to a reason', () => {
  const texts = generateTexts(
    [
      '2024-02-29',
      '2026年12月27日(日)',
      '6/1/2025',
      '20261227',
      'Dec 27, 2026',
      '2026-12-26T15:00:00Z',
    ],
    [...'01239-/. 年９'],
  );
  const isRealDate = (date) =>
    new Date(date).toISOString().slice(0, 10) === date && date >= '1900' && date <= '2027-01-09';

  const results = texts.map((text) => parseDate(text, DATE_ORDERS, '2027-01-09'));

  expect(collectOutcomes(results, isRealDate)).toEqual(
    new Set(['value', 'required', 'notADate', 'ambiguousDate', 'futureDate']),
  );
});

describe('an amount', () => {
  const texts = generateTexts(
    ['1000', '¥7,000', '100／600', '１０００円', '1000000000.00'],
    [...'059,.-ex／ ５', '000'],
  );
  const outcomes = ['value', 'notANumber', 'tooSmall', 'tooLarge', 'notAMultiple'];

  it('parses to a stake within the limits, or to a reason', () => {
    const isStake = (yen) => yen >= 100 && yen <= 10_000_000 && yen % 100 === 0;

    expect(collectOutcomes(texts.map(parseTotalStake), isStake)).toEqual(
      new Set([...outcomes, 'required']),
    );
  });

  it('parses to a payout within the limits, or to a reason', () => {
    const isPayout = (yen) => yen >= 0 && yen <= 1_000_000_000 && yen % 10 === 0;

    expect(collectOutcomes(texts.map(parsePayoutCell), isPayout)).toEqual(new Set(outcomes));
  });
});

it('maps any header without giving one field to two columns', () => {
  const texts = generateTexts(
    [EXPORT_HEADER, JRA_HEADER],
    [...', ', ',stake,', ',レース,', ',__proto__,', ',constructor,'],
  );

  const repeatingTexts = texts.filter((text) => {
    const table = { rows: [text.split(',')], firstRowIndex: 0, hasHeader: true };
    const fields = mapColumns(table).fields.filter((field) => field !== null);
    return new Set(fields).size < fields.length;
  });

  expect(repeatingTexts).toEqual([]);
});

it('parses a header with stray delimiters and quotes to a table, or to a reason', async () => {
  const headers = generateTexts([EXPORT_HEADER, JRA_HEADER], [...',;"\t\n ']).slice(0, 1000);

  const results = await Promise.all(headers.map((header) => readFileError(`${header}\n1,2`)));

  expect(new Set(results.map((error) => error?.reason ?? 'table'))).toEqual(
    new Set(['table', 'damagedText', 'notATable', 'secondHeader', 'unclosedQuote']),
  );
});

describe("JRA's download with one corrupt byte in a ticket", () => {
  const sample = readSample('jra-sunday.csv');
  const ticketsRange = { min: sample.indexOf('\n') + 1, max: sample.lastIndexOf('\n,,') - 1 };
  // A line ending that is added or lost changes the number of rows.
  const isLineEnding = (byte) => byte === 0x0a || byte === 0x0d;
  const edits = fc
    .sample(fc.tuple(fc.integer(ticketsRange), fc.nat(255)), { seed: SEED, numRuns: 300 })
    .filter(([index, byte]) => !isLineEnding(sample[index]) && !isLineEnding(byte));
  const files = edits.map(([index, byte]) => Buffer.from(sample).fill(byte, index, index + 1));

  it('is rejected only as damaged text or for a stray quote', async () => {
    const errors = await Promise.all(files.map(readFileError));

    expect(
      errors.filter((error) => error && !['damagedText', 'unclosedQuote'].includes(error.reason)),
    ).toEqual([]);
  });

  it('otherwise lists every ticket as valid or invalid, and at most one as invalid', async () => {
    const outcomes = new Set();
    for (const file of files) {
      if ((await readFileError(file)) === null) {
        const { validRows, invalidRows } = await readCsv(file);
        outcomes.add(`${validRows.length} valid, ${invalidRows.length} invalid`);
      }
    }

    expect(outcomes).toEqual(new Set(['13 valid, 0 invalid', '12 valid, 1 invalid']));
  });
});
