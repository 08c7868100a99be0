import fc from 'fast-check';

import { findHeader } from '@/csv/file/findHeader';
import { parseTotalStake } from '@/csv/rows/amountCells';
import { DATE_ORDERS, parseDate } from '@/csv/rows/dateCell';
import { parsePayout } from '@/domain/validation';
import { EXPORT_HEADER, JRA_HEADER, readCsv, readSample } from '@test/csv/csvPipeline';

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
        return result.reason ?? result.refusal.reason;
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

    expect(collectOutcomes(texts.map(parsePayout), isPayout)).toEqual(new Set(outcomes));
  });
});

it('finds a header in which no two columns share a cell, or a reason', () => {
  const texts = generateTexts(
    [EXPORT_HEADER, JRA_HEADER],
    [...',;"\t\n ', ',stake,', ',レース,', ',__proto__,', ',constructor,'],
  );
  const hasDistinctIndexes = ({ columnIndexes }) =>
    new Set(Object.values(columnIndexes)).size === Object.keys(columnIndexes).length;

  expect(collectOutcomes(texts.map(findHeader), hasDistinctIndexes)).toEqual(
    new Set(['value', 'empty', 'noHeader', 'missingColumns', 'repeatedColumn']),
  );
});

it('reads or refuses a file with corrupt bytes', () => {
  const property = fc.asyncProperty(fc.array(fc.tuple(fc.nat(), fc.nat(255))), async (edits) => {
    const bytes = readSample('jra-sunday.csv');
    edits.forEach(([index, byte]) => bytes.writeUInt8(byte, index % bytes.length));

    const { tickets, refusal } = await readCsv(bytes);

    expect(tickets ?? refusal).toBeDefined();
  });
  return fc.assert(property, { seed: SEED, numRuns: 300 });
});
