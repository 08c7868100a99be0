import { createScatterLayout, findTappedPoint, needsLogStakeAxis } from './scatterLayout';

const SIZE = { width: 320, height: 236 };

function createLostRaces(stakesYen) {
  return stakesYen.map((stakeYen, raceKey) => ({ raceKey, stakeYen, payoutYen: 0 }));
}

it('puts a race above 1,000% on the top edge', () => {
  const { plot, points } = createScatterLayout(
    [{ stakeYen: 100, payoutYen: 5_000_000 }],
    SIZE,
    'en',
  );

  expect(points[0].y).toBe(plot.box.top);
});

it('keeps a linear stake axis for stakes of similar size', () => {
  expect(needsLogStakeAxis(createLostRaces([500, 2000, 8600]))).toBe(false);
});

it('switches to a logarithmic stake axis when one stake dwarfs the others', () => {
  const { plot } = createScatterLayout(createLostRaces([500, 2000, 100_000]), SIZE, 'en');

  expect(plot.xAxis.ticks.map((tick) => tick.label)).toEqual(['100', '1k', '10k', '100k']);
});

it('labels every second stake tick when a narrow chart cannot fit them all', () => {
  const { plot } = createScatterLayout(
    createLostRaces([10_000_000]),
    { width: 246, height: 236 },
    'ja',
  );

  expect(plot.xAxis.ticks.map((tick) => tick.label)).toEqual(['0', '500万', '1000万']);
});

it('selects the race nearest to a tap', () => {
  const { points } = createScatterLayout(createLostRaces([1000, 5000, 10_000]), SIZE, 'en');

  expect(findTappedPoint(points, { x: 180, y: 190 }, points[2]).race.stakeYen).toBe(5000);
});

it.each([
  [2, 1],
  [1, 0],
  [0, 2],
])(
  'moves from race %i to race %i when they share the tapped position',
  (selectedKey, expectedKey) => {
    const { points } = createScatterLayout(createLostRaces([1000, 1000, 1000]), SIZE, 'en');

    expect(findTappedPoint(points, points[0], points[selectedKey]).race.raceKey).toBe(expectedKey);
  },
);
