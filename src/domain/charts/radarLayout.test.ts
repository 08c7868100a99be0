import { createTestTotals } from '@test/domain/testTotals';

import { calculateDistance } from './geometry';
import { createRadarLayout, findTappedGroup, listLabelledRings } from './radarLayout';

function createLayout(groups) {
  return createRadarLayout(groups, { width: 320, height: 240 }, (group) => group.label ?? 'Win');
}

function createPayoutLayout(payoutsYen) {
  return createLayout(payoutsYen.map((payoutYen) => createTestTotals({ payoutYen })));
}

it.each([
  [750, [50, 100]],
  [1010, [50, 100, 150]],
  [2000, [100, 200]],
  [5_000_000, [100, 200, 300]],
])('fits the rings to a payout of %i on ¥1,000', (payoutYen, expectedRates) => {
  expect(createPayoutLayout([450, payoutYen]).rings.map((ring) => ring.rate)).toEqual(
    expectedRates,
  );
});

it.each([
  [750, 0.75],
  [2400, 0.8],
  [5_000_000, 1],
])('draws a payout of %i on ¥1,000 at %d of the radius', (payoutYen, expectedFraction) => {
  expect(createPayoutLayout([payoutYen]).spokes[0].fractions.returnRate).toBe(expectedFraction);
});

it('marks only a return rate above 300% as capped', () => {
  expect(createPayoutLayout([3000, 3010]).spokes.map((spoke) => spoke.isCapped)).toEqual([
    false,
    true,
  ]);
});

it('draws a hit rate of 25% at a quarter of the radius', () => {
  const { spokes } = createLayout([createTestTotals({ betCount: 4, hitCount: 1 })]);

  expect(spokes[0].fractions.hitRate).toBe(0.25);
});

it('puts the label of the 300% ring on the outer edge of eight spokes', () => {
  const { outerRing, rings } = createPayoutLayout(Array(8).fill(3000));

  // The middle of an octagon's edge is at 0.924 of its radius.
  expect(calculateDistance(outerRing, rings[2].labelPoint) / outerRing.radius).toBeCloseTo(0.924);
});

it('moves the label of an inner ring clear of the bar on a single spoke', () => {
  const { outerRing, rings } = createPayoutLayout([3000]);

  expect(rings[0].labelPoint.x - outerRing.x).toBe(25);
});

it('omits the label of an inner ring that a dot would cover', () => {
  const layout = createPayoutLayout([...Array(10).fill(1000), 3000]);

  expect(listLabelledRings(layout).map((ring) => ring.rate)).toEqual([200, 300]);
});

it('selects the spoke in the direction of a tap', () => {
  const groups = ['Top', 'Right', 'Bottom', 'Left'].map((label) => ({
    label,
    ...createTestTotals(),
  }));

  expect(findTappedGroup(createLayout(groups), { x: 150, y: 122 }).label).toBe('Left');
});
