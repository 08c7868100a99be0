import { calculateUnitStake, getUnitStakeLimits, stepUnitStake } from './unitStake';

it.each([
  [1200, 6, 200],
  [1000, 3, null],
  [300, 6, null],
  [0, 6, null],
  [1000, 0, null],
])('shares %i yen among %i combinations as %s', (stakeYen, combinationCount, expectedYen) => {
  expect(calculateUnitStake(stakeYen, combinationCount)).toBe(expectedYen);
});

it('limits each of 4,896 combinations to 2,000 yen', () => {
  expect(getUnitStakeLimits(4896).max).toBe(2000);
});

it.each([
  [200, 1, 300],
  [200, -1, 100],
  [250, 1, 300],
  [250, -1, 200],
  [5000, -1, 2000],
])('steps %i yen by %i to %i', (unitStakeYen, direction, expectedYen) => {
  expect(stepUnitStake(unitStakeYen, direction, getUnitStakeLimits(4896))).toBe(expectedYen);
});
