import { getPeriodRange } from './period';

describe('getPeriodRange', () => {
  it.each([
    ['2027-01-31', '2027-01-01', '2027-01-31'],
    ['2027-02-01', '2027-02-01', '2027-02-28'],
    ['2028-02-10', '2028-02-01', '2028-02-29'],
  ])('covers the whole month of %s', (today, startDate, endDate) => {
    expect(getPeriodRange({ kind: 'month' }, today)).toEqual({ startDate, endDate });
  });

  it('covers the whole year of today', () => {
    expect(getPeriodRange({ kind: 'year' }, '2027-01-09')).toEqual({
      startDate: '2027-01-01',
      endDate: '2027-12-31',
    });
  });

  it('has no bounds for all time', () => {
    expect(getPeriodRange({ kind: 'allTime' }, '2027-01-09')).toBeUndefined();
  });

  it('returns a custom range unchanged', () => {
    const dateRange = { startDate: '2026-04-01', endDate: '2026-06-30' };

    expect(getPeriodRange({ kind: 'custom', dateRange }, '2027-01-09')).toEqual(dateRange);
  });
});
