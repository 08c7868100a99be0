import { createTestTotals } from '@test/domain/testTotals';

import { calculateStakePerRace, createBreakdown } from './breakdown';
import { assessGroupImpact } from './groupImpact';

function createGroup(value, { raceCount = 1, ...totals } = {}) {
  return { value, raceCount, ...createTestTotals(totals) };
}

it.each([
  ['raceNumber', [10, 9, 1], [1, 9, 10]],
  ['raceClass', ['G1', 'G3', 'maiden', 'open'], ['maiden', 'open', 'G3', 'G1']],
  ['surface', ['dirt', 'jump', 'turf'], ['turf', 'dirt', 'jump']],
  ['method', ['box', 'formation', 'single'], ['single', 'box', 'formation']],
  ['weekday', [0, 3, 6], [3, 6, 0]],
] as const)('orders the groups by %s', (dimension, values, expectedValues) => {
  const { groups } = createBreakdown(
    dimension,
    values.map((value) => createGroup(value)),
  );

  expect(groups.map(({ value }) => value)).toEqual(expectedValues);
});

it('separates the bets that have no value', () => {
  expect(createBreakdown('surface', [createGroup(null), createGroup('turf')])).toMatchObject({
    groups: [{ value: 'turf' }],
    excludedGroup: { value: null, betCount: 1 },
  });
});

it('weights the stake per race by the races of each group', () => {
  const groups = [createGroup(1, { stakeYen: 900, raceCount: 2 }), createGroup(2)];

  expect(calculateStakePerRace(groups)).toBe(633);
});

describe('the impact of a group', () => {
  const lastRace = createGroup(12, { stakeYen: 6000, raceCount: 2 });
  const breakdown = createBreakdown('raceNumber', [
    lastRace,
    createGroup(1, { stakeYen: 1000, payoutYen: 1500 }),
    createGroup(null, { stakeYen: 9000, payoutYen: 8000 }),
  ]);

  it('compares its stake per race without the excluded bets', () => {
    expect(assessGroupImpact(breakdown, lastRace)).toMatchObject({
      stakePerRaceYen: 3000,
      otherStakePerRaceYen: 1000,
    });
  });

  it('keeps the excluded bets in the remaining and the overall totals', () => {
    expect(assessGroupImpact(breakdown, lastRace)).toMatchObject({
      remainingTotals: { stakeYen: 10_000, payoutYen: 9500 },
      overallTotals: { stakeYen: 16_000, payoutYen: 9500 },
    });
  });
});
