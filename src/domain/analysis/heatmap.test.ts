import { createTestTotals } from '@test/domain/testTotals';

import { createHeatmapRows, getHeatmapPage } from './heatmap';

describe('createHeatmapRows', () => {
  const rows = createHeatmapRows([
    { courseId: 'oi', distanceCategory: 'medium', ...createTestTotals({ stakeYen: 1500 }) },
    { courseId: 'tokyo', distanceCategory: 'long', ...createTestTotals({ betCount: 2 }) },
    { courseId: 'tokyo', distanceCategory: 'short', ...createTestTotals({ betCount: 3 }) },
  ]);

  it('orders the courses by total stake', () => {
    expect(rows.map((row) => row.courseId)).toEqual(['tokyo', 'oi']);
  });

  it('gives each course a short, a medium and a long cell', () => {
    expect(rows[0].cells.map((cell) => cell.betCount)).toEqual([3, 0, 2]);
  });
});

describe('getHeatmapPage', () => {
  it('returns rows 7 to 12 as the second page', () => {
    expect(getHeatmapPage(26, 1)).toMatchObject({ startRowIndex: 6, endRowIndex: 12 });
  });

  it('fills the last page with the last six rows', () => {
    expect(getHeatmapPage(26, 4)).toMatchObject({ startRowIndex: 20, endRowIndex: 26 });
  });

  it('returns the last page when the requested page does not exist', () => {
    expect(getHeatmapPage(3, 2)).toMatchObject({ pageIndex: 0, startRowIndex: 0, endRowIndex: 3 });
  });
});
