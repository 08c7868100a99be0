import { createBarLayout } from './barLayout';

const SIZE = { width: 320, height: 200 };

function getBarHeights(profitsYen) {
  const { plot, bars } = createBarLayout(profitsYen, SIZE, 'en');
  return bars.map(({ plottedYen }) => plot.scaleY(0) - plot.scaleY(plottedYen));
}

it('gives a bar a height in proportion to its profit', () => {
  const [gainHeight, lossHeight] = getBarHeights([10_000, -30_000]);

  expect(lossHeight / gainHeight).toBeCloseTo(-3);
});

it('keeps a tiny loss visible', () => {
  expect(getBarHeights([-100, -1_000_000])[0]).toBeCloseTo(-3);
});

it('gives a profit of 0 no height', () => {
  expect(getBarHeights([0])).toEqual([0]);
});

it('keeps one huge gain from flattening the other bars', () => {
  expect(getBarHeights([5_000_000, -20_000, -10_000])[1]).toBeLessThan(-40);
});

it.each([
  ['a huge gain', [5_000_000, -20_000, -10_000], [true, false, false]],
  ['no loss', [-5_000_000, 20_000, -10_000], [false, false, false]],
  ['neither of two bars', [5_000_000, -20_000], [false, false]],
  ['no gain beside bars of 0', [5_000_000, 0, 0], [false, false, false]],
])('caps %s', (_description, profitsYen, expectedFlags) => {
  const { bars } = createBarLayout(profitsYen, SIZE, 'en');

  expect(bars.map(({ isCapped }) => isCapped)).toEqual(expectedFlags);
});
