import fc from 'fast-check';

import {
  createAmountAxis,
  createLogAmountAxis,
  createRateAxis,
  getPlottedRate,
  isAboveRateAxis,
} from './axes';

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

describe('the return-rate axis', () => {
  it('has a break-even tick between its round ticks', () => {
    expect(getLabels(createRateAxis([0, 650]))).toEqual([
      '0%',
      '100%',
      '200%',
      '400%',
      '600%',
      '800%',
    ]);
  });

  it('reaches past break-even when every bet lost', () => {
    expect(createRateAxis([0, 0]).domain).toEqual([0, 125]);
  });

  it('starts above 0% when no rate is near it', () => {
    expect(createRateAxis([65, 90]).domain).toEqual([60, 110]);
  });

  it('plots a ¥100 ticket that paid ¥5,000,000 at 1,000%', () => {
    expect(getPlottedRate({ stakeYen: 100, payoutYen: 5_000_000 })).toBe(1000);
  });

  it.each([
    [10_000, false],
    [10_010, true],
  ])('treats a payout of %i on ¥1,000 as above the axis: %s', (payoutYen, expected) => {
    expect(isAboveRateAxis({ stakeYen: 1000, payoutYen })).toBe(expected);
  });
});
