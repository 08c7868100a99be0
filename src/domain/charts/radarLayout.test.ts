import { createTestTotals } from '@test/domain/testTotals';

import { calculateDistance } from './geometry';
import { createRadarLayout, findTappedGroup } from './radarLayout';

function layOutRadar(groups) {
  return createRadarLayout(groups, { width: 320, height: 240 }, (group) => group.label ?? 'Win');
}

it.each([
  [1500, 0.5],
  [3000, 1],
  [5_000_000, 1],
])('draws a payout of %i on ¥1,000 at %d of the radius', (payoutYen, expectedFraction) => {
  const { outerRing, spokes } = layOutRadar([createTestTotals({ payoutYen })]);

  expect(calculateDistance(outerRing, spokes[0].returnRatePoint) / outerRing.radius).toBeCloseTo(
    expectedFraction,
  );
});

it('draws a hit rate of 25% at a quarter of the radius', () => {
  const { outerRing, spokes } = layOutRadar([createTestTotals({ betCount: 4, hitCount: 1 })]);

  expect(calculateDistance(outerRing, spokes[0].hitRatePoint) / outerRing.radius).toBeCloseTo(0.25);
});

it('points two spokes up and down', () => {
  const { spokes } = layOutRadar([createTestTotals(), createTestTotals()]);

  expect(spokes.map((spoke) => spoke.endPoint)).toEqual([
    { x: 160, y: 26 },
    { x: expect.closeTo(160), y: 214 },
  ]);
});

it('selects the spoke in the direction of a tap', () => {
  const groups = ['Top', 'Right', 'Bottom', 'Left'].map((label) => ({
    label,
    ...createTestTotals(),
  }));

  expect(findTappedGroup(layOutRadar(groups).spokes, { x: 150, y: 122 }).label).toBe('Left');
});
