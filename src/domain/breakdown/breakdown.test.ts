import { createTestTotals } from '@test/domain/testTotals';

import { createBreakdown } from './breakdown';
import { assessGroupImpact } from './groupImpact';
import { calculateRaceStake } from './raceStake';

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

  expect(calculateRaceStake(groups, [])).toEqual({ raceCount: 3, stakePerRaceYen: 633 });
});

it("leaves a group's own whole days out of its stake per race", () => {
  const group = createGroup(0, { stakeYen: 23_000, raceCount: 3 });
  const wholeDays = [
    { value: 0, dayCount: 1, stakeYen: 20_000 },
    { value: 6, dayCount: 1, stakeYen: 500 },
  ];

  expect(calculateRaceStake([group], wholeDays)).toEqual({ raceCount: 2, stakePerRaceYen: 1500 });
});

it('has no stake per race for a group of only whole days', () => {
  const wholeDays = [{ value: 0, dayCount: 1, stakeYen: 1000 }];

  expect(calculateRaceStake([createGroup(0)], wholeDays)).toBeNull();
});

describe('the impact of a group', () => {
  const lastRace = createGroup(12, { stakeYen: 6000, raceCount: 2 });
  const breakdown = {
    wholeDays: [],
    ...createBreakdown('raceNumber', [
      lastRace,
      createGroup(1, { stakeYen: 1000, payoutYen: 1500 }),
      createGroup(null, { stakeYen: 9000, payoutYen: 8000 }),
    ]),
  };

  it('compares its stake per race without the excluded bets', () => {
    expect(assessGroupImpact(breakdown, lastRace)).toMatchObject({
      raceStake: { stakePerRaceYen: 3000 },
      otherRaceStake: { stakePerRaceYen: 1000 },
    });
  });

  it('keeps the excluded bets in the remaining and the overall totals', () => {
    expect(assessGroupImpact(breakdown, lastRace)).toMatchObject({
      remainingTotals: { stakeYen: 10_000, payoutYen: 9500 },
      overallTotals: { stakeYen: 16_000, payoutYen: 9500 },
    });
  });
});
