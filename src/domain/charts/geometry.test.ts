import { splitLineAroundBoxes } from './geometry';

describe('splitLineAroundBoxes', () => {
  const boxes = [
    { left: 60, right: 70, top: 0, bottom: 14 },
    { left: 20, right: 40, top: 5, bottom: 19 },
  ];

  it('leaves a gap at each box that the line crosses', () => {
    expect(splitLineAroundBoxes([0, 100], 10, boxes)).toEqual([
      [0, 20],
      [40, 60],
      [70, 100],
    ]);
  });

  it('keeps a line whole that passes below the boxes', () => {
    expect(splitLineAroundBoxes([0, 100], 30, boxes)).toEqual([[0, 100]]);
  });

  it('shortens a line that ends inside a box', () => {
    expect(splitLineAroundBoxes([0, 65], 2, boxes)).toEqual([[0, 60]]);
  });
});
