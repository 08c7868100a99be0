import { createDailyTotals, createTestTotals } from '@test/domain/testTotals';

import { createProfitSeries, findMaxDrawdown, sumByCalendarUnit } from './profitSeries';

function createDays(profitsYen) {
  return createProfitSeries(createDailyTotals(profitsYen)).days;
}

describe('createProfitSeries', () => {
  it('accumulates the profit of each day', () => {
    const days = createDays([1500, -3600, 400]);

    expect(days.map((day) => day.cumulativeProfitYen)).toEqual([1500, -2100, -1700]);
  });

  it('includes the initial 0 in the bounds when every day lost', () => {
    expect(createProfitSeries(createDailyTotals([-500, -700]))).toMatchObject({
      minProfitYen: -1200,
      maxProfitYen: 0,
    });
  });

  it('returns null for no days', () => {
    expect(createProfitSeries([])).toBeNull();
  });
});

describe('findMaxDrawdown', () => {
  it('finds the largest fall from a peak, across a partial recovery', () => {
    expect(findMaxDrawdown(createDays([-500, 5000, -2000, 1000, -3000, 9000, -100]))).toEqual({
      amountYen: 4000,
      betCount: 3,
      dateRange: { startDate: '2026-01-03', endDate: '2026-01-05' },
    });
  });

  it('measures from 0 when the first day lost', () => {
    expect(findMaxDrawdown(createDays([-500, -700])).amountYen).toBe(1200);
  });

  it('returns null when no day lost', () => {
    expect(findMaxDrawdown(createDays([500, 0]))).toBeNull();
  });
});

describe('sumByCalendarUnit', () => {
  const days = ['2025-12-28', '2026-12-05', '2026-12-06'].map((date) => ({
    date,
    ...createTestTotals(),
  }));

  it('keeps the same month of two years apart, newest first', () => {
    expect(sumByCalendarUnit(days, 'month', undefined)).toMatchObject([
      { dateRange: { startDate: '2026-12-01', endDate: '2026-12-31' }, stakeYen: 2000 },
      { dateRange: { startDate: '2025-12-01', endDate: '2025-12-31' }, stakeYen: 1000 },
    ]);
  });

  it('sums whole years, newest first', () => {
    expect(sumByCalendarUnit(days, 'year', undefined)).toMatchObject([
      { dateRange: { startDate: '2026-01-01', endDate: '2026-12-31' }, stakeYen: 2000 },
      { dateRange: { startDate: '2025-01-01', endDate: '2025-12-31' }, stakeYen: 1000 },
    ]);
  });

  it('limits the first and last month to the period', () => {
    const months = sumByCalendarUnit(days, 'month', {
      startDate: '2025-12-20',
      endDate: '2026-12-10',
    });

    expect(months.map((month) => month.dateRange)).toEqual([
      { startDate: '2026-12-01', endDate: '2026-12-10' },
      { startDate: '2025-12-20', endDate: '2025-12-31' },
    ]);
  });
});
