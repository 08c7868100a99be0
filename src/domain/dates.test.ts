import {
  getDateInJapan,
  getMsUntilNextDateInJapan,
  isDateInRange,
  shiftDate,
  toIsoDate,
  toLocalDate,
} from './dates';

describe('getDateInJapan', () => {
  it.each([
    ['2026-12-31T14:59:59.999Z', '2026-12-31'],
    ['2026-12-31T15:00:00.000Z', '2027-01-01'],
    ['2026-12-31T15:30:00-08:00', '2027-01-01'],
  ])('maps the instant %s to %s', (instant, expected) => {
    expect(getDateInJapan(Date.parse(instant))).toBe(expected);
  });
});

describe('getMsUntilNextDateInJapan', () => {
  it.each([
    ['2027-01-09T23:59:59.999+09:00', 1],
    ['2027-01-09T00:00:00.000+09:00', 86_400_000],
  ])('at %s returns %i', (instant, expected) => {
    expect(getMsUntilNextDateInJapan(Date.parse(instant))).toBe(expected);
  });
});

describe('toLocalDate', () => {
  it('returns local midnight', () => {
    expect(toLocalDate('2027-01-09')).toEqual(new Date(2027, 0, 9));
  });
});

describe('toIsoDate', () => {
  it.each([0, 23])('returns the local date at hour %i', (hour) => {
    expect(toIsoDate(new Date(2027, 0, 9, hour))).toBe('2027-01-09');
  });
});

describe('shiftDate', () => {
  it.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2027-03-01', -1, '2027-02-28'],
    ['2024-03-01', -1, '2024-02-29'],
  ])('shifts %s by %i days to %s', (date, dayCount, expected) => {
    expect(shiftDate(date, dayCount)).toBe(expected);
  });
});

describe('isDateInRange', () => {
  it.each([
    ['2026-11-30', false],
    ['2026-12-01', true],
    ['2026-12-31', true],
    ['2027-01-01', false],
  ])('for %s and December 2026 returns %s', (date, expected) => {
    expect(isDateInRange(date, { startDate: '2026-12-01', endDate: '2026-12-31' })).toBe(expected);
  });
});
