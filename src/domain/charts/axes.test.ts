import fc from 'fast-check';

import { createAmountAxis, createLogAmountAxis } from './axes';

function getLabels(axis) {
  return axis.ticks.map((tick) => tick.label);
}

describe('createAmountAxis', () => {
  it('encloses the amounts with round ticks', () => {
    expect(getLabels(createAmountAxis([-18_000, 48_300], 'en'))).toEqual([
      '−20k',
      '0',
      '20k',
      '40k',
      '60k',
    ]);
  });

  it('counts in 万 in Japanese', () => {
    expect(getLabels(createAmountAxis([0, 14_000], 'ja'))).toEqual(['0', '5,000', '1万', '1.5万']);
  });

  it.each([
    ['en', '1B'],
    ['ja', '10億'],
  ])('abbreviates the largest payout in %s as %s', (language, expectedLabel) => {
    expect(getLabels(createAmountAxis([0, 999_999_900], language)).at(-1)).toBe(expectedLabel);
  });

  it('spans ¥100 when every amount is 0', () => {
    expect(createAmountAxis([0, 0], 'en').domain).toEqual([0, 100]);
  });

  it('never repeats a label', () => {
    const amountYen = fc
      .tuple(fc.nat(999), fc.nat(9))
      .map(([digits, exponent]) => digits * 10 ** exponent);

    fc.assert(
      fc.property(
        amountYen,
        amountYen,
        fc.constantFrom('en', 'ja'),
        (lossYen, gainYen, language) => {
          const labels = getLabels(createAmountAxis([-lossYen, gainYen], language));
          expect(labels).toEqual([...new Set(labels)]);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('createLogAmountAxis', () => {
  it('has a tick at each power of ten', () => {
    expect(getLabels(createLogAmountAxis([100, 250_000], 'en'))).toEqual([
      '100',
      '1k',
      '10k',
      '100k',
      '1M',
    ]);
  });
});
