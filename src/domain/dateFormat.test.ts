import { formatDate, formatDateRange, getShortDateStyle } from './dateFormat';

describe('formatDate', () => {
  it.each([
    ['full', 'en', 'Sat, Jan 9, 2027'],
    ['full', 'ja', '2027年1月9日(土)'],
    ['weekdayMonthDay', 'en', 'Sat, Jan 9'],
    ['weekdayMonthDay', 'ja', '1月9日(土)'],
    ['yearMonth', 'en', 'January 2027'],
    ['yearMonth', 'ja', '2027年1月'],
  ])('formats the %s style in %s as %s', (style, language, expected) => {
    expect(formatDate('2027-01-09', style, language)).toBe(expected);
  });
});

describe('formatDateRange', () => {
  it('shows a single day once', () => {
    expect(formatDateRange({ startDate: '2026-12-27', endDate: '2026-12-27' }, 'en')).toBe(
      'Dec 27, 2026',
    );
  });

  it('shows a whole month by its name', () => {
    expect(formatDateRange({ startDate: '2026-12-01', endDate: '2026-12-31' }, 'en')).toBe(
      'December 2026',
    );
  });

  it('shows a whole year by its number', () => {
    expect(formatDateRange({ startDate: '2026-01-01', endDate: '2026-12-31' }, 'ja')).toBe(
      '2026年',
    );
  });

  it.each([
    ['en', 'Jan 4 – Dec 29, 2026'],
    ['ja', '2026/1/4〜12/29'],
  ])('shows a shared year once in %s', (language, expected) => {
    expect(formatDateRange({ startDate: '2026-01-04', endDate: '2026-12-29' }, language)).toBe(
      expected,
    );
  });

  it.each([
    ['en', 'Dec 27, 2026 – Jan 9, 2027'],
    ['ja', '2026/12/27〜2027/1/9'],
  ])('shows both years when they differ in %s', (language, expected) => {
    expect(formatDateRange({ startDate: '2026-12-27', endDate: '2027-01-09' }, language)).toBe(
      expected,
    );
  });
});

describe('getShortDateStyle', () => {
  it.each([
    ['2026-07-13', 'monthDay'],
    ['2026-07-12', 'compactYearMonthDay'],
  ])('on 2027-01-09 gives %s the style %s', (date, expected) => {
    expect(getShortDateStyle(date, '2027-01-09')).toBe(expected);
  });
});
