import { getPeriodRange, getPreviousRange, stepPeriod } from './period';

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

  it('keeps an earlier month when today advances', () => {
    expect(getPeriodRange({ kind: 'month', startDate: '2026-11-01' }, '2027-03-09')).toEqual({
      startDate: '2026-11-01',
      endDate: '2026-11-30',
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

describe('stepPeriod', () => {
  it.each([
    [{ kind: 'month' }, '2026-12-01'],
    [{ kind: 'month', startDate: '2026-03-01' }, '2026-02-01'],
    [{ kind: 'year' }, '2026-01-01'],
  ])('steps %j back to %s', (period, startDate) => {
    expect(stepPeriod(period, -1, '2027-01-31')).toEqual({ kind: period.kind, startDate });
  });

  it('follows today again on reaching the current month', () => {
    expect(stepPeriod({ kind: 'month', startDate: '2026-12-01' }, 1, '2027-01-09')).toEqual({
      kind: 'month',
    });
  });

  it('stops at the current year', () => {
    expect(stepPeriod({ kind: 'year' }, 1, '2027-01-09')).toEqual({ kind: 'year' });
  });
});

describe('getPreviousRange', () => {
  it.each([
    [{ kind: 'month' }, '2027-01-09', '2026-12-01', '2026-12-09'],
    [{ kind: 'month' }, '2027-03-31', '2027-02-01', '2027-02-28'],
    [{ kind: 'year' }, '2028-02-29', '2027-01-01', '2027-02-28'],
  ])('ends the range before %j on the day of %s', (period, today, startDate, endDate) => {
    expect(getPreviousRange(period, today)).toEqual({ startDate, endDate });
  });

  it('returns the whole month before a month that has ended', () => {
    expect(getPreviousRange({ kind: 'month', startDate: '2026-11-01' }, '2027-01-09')).toEqual({
      startDate: '2026-10-01',
      endDate: '2026-10-31',
    });
  });

  it('returns undefined for all time', () => {
    expect(getPreviousRange({ kind: 'allTime' }, '2027-01-09')).toBeUndefined();
  });
});
