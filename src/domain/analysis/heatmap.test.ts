import { createTestTotals } from '@test/domain/testTotals';

import { createHeatmapRows } from './heatmap';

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
