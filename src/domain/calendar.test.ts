import { formatCompactProfit, listMonthWeeks } from './calendar';

describe('listMonthWeeks', () => {
  it('runs from the Monday before the month to the Sunday after it', () => {
    const dates = listMonthWeeks('2026-12-15').flat();

    expect([dates[0], dates.at(-1)]).toEqual(['2026-11-30', '2027-01-03']);
  });

  it.each([
    ['2027-02-01', 4],
    ['2026-12-01', 5],
    ['2026-11-01', 6],
  ])('gives the month of %s %i weeks', (monthDate, weekCount) => {
    expect(listMonthWeeks(monthDate)).toHaveLength(weekCount);
  });
});

it.each([
  [0, '0', '0'],
  [-900, '−900', '−900'],
  [-2000, '−2k', '−2,000'],
  [9990, '+10k', '+9,990'],
  [12_340, '+12.3k', '+1.2万'],
  [-123_400, '−123k', '−12.3万'],
  [999_990, '+1M', '+100万'],
  [-1_234_560, '−1.2M', '−123万'],
  [9_999_990, '+10M', '+0.1億'],
  [88_879_000, '+88.9M', '+0.89億'],
  [999_999_900, '+1B', '+10億'],
])('formats a day of %i yen as %s and %s', (profitYen, english, japanese) => {
  expect([formatCompactProfit(profitYen, 'en'), formatCompactProfit(profitYen, 'ja')]).toEqual([
    english,
    japanese,
  ]);
});
