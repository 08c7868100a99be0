import {
  formatDistance,
  formatProfit,
  formatRate,
  formatTypedInteger,
  formatYen,
} from './numberFormat';

describe('formatYen', () => {
  it.each([
    [1000, 'en', '¥1,000'],
    [1000, 'ja', '1,000円'],
    [1_000_000_000, 'en', '¥1,000,000,000'],
  ])('formats %i in %s as %s', (amountYen, language, expected) => {
    expect(formatYen(amountYen, language)).toBe(expected);
  });
});

describe('formatProfit', () => {
  it.each([
    [1500, '+1,500'],
    [-3600, '−3,600'],
    [0, '0'],
  ])('formats %i as %s', (profitYen, expected) => {
    expect(formatProfit(profitYen)).toBe(expected);
  });
});

describe('formatRate', () => {
  it.each([
    [250, '250.0%'],
    [0, '0.0%'],
    [33.333, '33.3%'],
    [6.25, '6.3%'],
    [99.96, '100.0%'],
    [5_000_000, '5,000,000.0%'],
    [null, '—'],
  ])('formats %s as %s', (percentage, expected) => {
    expect(formatRate(percentage)).toBe(expected);
  });
});

describe('formatDistance', () => {
  it.each([
    ['en', '2,500 m'],
    ['ja', '2500m'],
  ])('formats a distance in %s as %s', (language, expected) => {
    expect(formatDistance(2500, language)).toBe(expected);
  });
});

describe('formatTypedInteger', () => {
  it.each([
    ['1000', '1,000'],
    ['1,00', '100'],
    ['02500', '2,500'],
    ['１２，０００', '12,000'],
    ['', ''],
    ['1e3', '1e3'],
    ['12345678901234567', '12345678901234567'],
  ])('formats "%s" as "%s"', (text, expectedText) => {
    expect(formatTypedInteger(text)).toBe(expectedText);
  });
});
