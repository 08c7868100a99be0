import { applyDraftStake } from './budget';

const budget = {
  limitYen: 50_000,
  dateRange: { startDate: '2027-01-01', endDate: '2027-01-31' },
  stakeYen: 10_000,
};

it('adds the stake of a new bet in the month', () => {
  expect(applyDraftStake(budget, { date: '2027-01-09', stakeYen: 500 }).stakeYen).toBe(10_500);
});

it('ignores a new bet in another month', () => {
  expect(applyDraftStake(budget, { date: '2026-12-31', stakeYen: 500 }).stakeYen).toBe(10_000);
});

it('counts an edited bet once', () => {
  const storedStake = { date: '2027-01-09', stakeYen: 2000 };

  expect(applyDraftStake(budget, { ...storedStake, stakeYen: 500 }, storedStake).stakeYen).toBe(
    8500,
  );
});
