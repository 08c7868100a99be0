import { createDotsPath, downsampleLine } from './svgPaths';

it('keeps the ends, the peak and the trough of points that share a column', () => {
  const points = [50, 40, 10, 60, 90, 70, 55].map((y, index) => ({ x: index / 10, y }));

  expect(downsampleLine(points).map((point) => point.y)).toEqual([50, 10, 90, 55]);
});

it('draws one dot for points that would look like one', () => {
  const points = [
    { x: 30, y: 30 },
    { x: 30.4, y: 30 },
    { x: 60, y: 30 },
  ];

  expect(createDotsPath(points)).toBe('M30.4,30h0.1M60,30h0.1');
});
