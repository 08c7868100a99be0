import { createRateAxis, getPlottedRate, isAboveRateCap, RATE_CAPS } from './rateAxis';

function createAxisFor(rates, rateCap = RATE_CAPS.scatter) {
  return createRateAxis(
    rates.map((rate) => ({ stakeYen: 100, payoutYen: rate })),
    rateCap,
  );
}

function joinLabels(axis) {
  return axis.ticks.map((tick) => tick.label).join(' ');
}

it('has a break-even tick between its round ticks', () => {
  expect(joinLabels(createAxisFor([650]))).toBe('0% 100% 200% 400% 600% 800%');
});

it('reaches past break-even when every bet lost', () => {
  expect(createAxisFor([0]).domain).toEqual([0, 120]);
});

it('stops the bubbles at 300%', () => {
  expect(createAxisFor([290, 301], RATE_CAPS.bubble).domain).toEqual([0, 300]);
});

it('keeps the scale of the other rates when one is 5,000,000%', () => {
  expect(joinLabels(createAxisFor([145, 5_000_000]))).toBe('0% 50% 100% 150% >1,000%');
});

it('stops at 1,000% when the other rates need the whole axis', () => {
  expect(createAxisFor([900, 5_000_000]).domain).toEqual([0, 1000]);
});

it('plots a ¥100 ticket that paid ¥5,000,000 at the end of the axis', () => {
  const axis = createAxisFor([900, 5_000_000]);

  expect(getPlottedRate({ stakeYen: 100, payoutYen: 5_000_000 }, axis)).toBe(1000);
});

it.each([
  [10_000, false],
  [10_010, true],
])('treats a payout of %i on ¥1,000 as above the axis: %s', (payoutYen, expected) => {
  expect(isAboveRateCap({ stakeYen: 1000, payoutYen }, RATE_CAPS.scatter)).toBe(expected);
});
