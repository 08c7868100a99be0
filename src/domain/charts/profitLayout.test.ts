import { createProfitSeries } from '@/domain/analysis/profitSeries';
import { createDailyTotals, createTestTotals } from '@test/domain/testTotals';

import {
  createProfitPlot,
  createProfitShape,
  createSparklineShape,
  findNearestDay,
  getDayPoint,
} from './profitLayout';

const SIZE = { width: 320, height: 236 };

function createSeriesOn(dates) {
  return createProfitSeries(dates.map((date) => ({ date, ...createTestTotals() })));
}

it('spaces the days by the time between them', () => {
  const series = createSeriesOn(['2026-01-01', '2026-01-02', '2026-01-12']);
  const plot = createProfitPlot(series, null, SIZE, 'en');

  const [firstX, secondX, thirdX] = series.days.map((day) => getDayPoint(plot, day).x);

  expect((thirdX - secondX) / (secondX - firstX)).toBeCloseTo(10);
});

it('selects the day that is horizontally nearest to a touch', () => {
  const series = createSeriesOn(['2026-01-01', '2026-06-20', '2026-12-27']);
  const plot = createProfitPlot(series, null, SIZE, 'en');

  expect(findNearestDay(plot, series.days, { x: 200, y: 0 }).date).toBe('2026-06-20');
});

it('draws one winning day as a line from 0', () => {
  const series = createProfitSeries(createDailyTotals([1500]));

  expect(createSparklineShape(series, { width: 107, height: 64 }).linePath).toBe('M1,57L100,7');
});

it('stays level until the day before the next bet after a long gap', () => {
  const series = createSeriesOn(['2026-01-01', '2026-01-20']);

  expect(createSparklineShape(series, { width: 108, height: 64 }).linePath).toBe(
    'M1,7L6,32L96,32L101,57',
  );
});

it('draws a level line when every day broke even', () => {
  const series = createProfitSeries(createDailyTotals([0]));

  expect(createSparklineShape(series, { width: 107, height: 64 }).linePath).toBe('M1,32L100,32');
});

it('draws twenty years of days with at most two segments for each point of width', () => {
  const profitsYen = Array.from({ length: 7300 }, (_, index) => (index % 3 === 0 ? 1900 : -1000));
  const series = createProfitSeries(createDailyTotals(profitsYen));

  const { linePath } = createProfitShape(createProfitPlot(series, null, SIZE, 'en'), series);

  expect(linePath.split('L').length).toBeLessThan(640);
});

it('stays level from the last bet to the end of the period', () => {
  const series = createProfitSeries(createDailyTotals([1500]), {
    startDate: '2026-01-01',
    endDate: '2026-01-04',
  });

  expect(createSparklineShape(series, { width: 108, height: 64 }).linePath).toBe(
    'M1,57L26,7L101,7',
  );
});

it('fits the profit axis to the period before too', () => {
  const series = createProfitSeries(createDailyTotals([2000]));
  const previousSeries = createProfitSeries(createDailyTotals([-6000]));

  expect(createProfitPlot(series, previousSeries, SIZE, 'en').yAxis.domain).toEqual([-6000, 2000]);
});

it('ends the profit axis at a loss that barely passes a tick, instead of at the next tick', () => {
  const series = createProfitSeries(createDailyTotals([-50_000, 5_000_000]));

  expect(createProfitPlot(series, null, SIZE, 'en').yAxis.domain).toEqual([-50_000, 6_000_000]);
});
