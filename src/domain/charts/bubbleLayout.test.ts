import fc from 'fast-check';

import { RACECOURSES } from '@/domain/masterData';
import { createTestTotals } from '@test/domain/testTotals';

import { createBubbleLayout, findTappedBubbleGroup } from './bubbleLayout';
import { hasBoxOverlap, isBoxInside } from './geometry';

const SIZE = { width: 320, height: 416 };

function createCourses(results) {
  return results.map(([stakeYen, returnRate], index) => ({
    name: RACECOURSES[index].name.en,
    ...createTestTotals({ stakeYen, payoutYen: (stakeYen * returnRate) / 100 }),
  }));
}

function layOutBubbles(results) {
  return createBubbleLayout(createCourses(results), SIZE, (course) => course.name);
}

function assertForAnyBubbles(checkBubbles) {
  const result = fc.tuple(
    fc.integer({ min: 100, max: 1_000_000 }),
    fc.oneof(fc.constant(0), fc.nat(150), fc.nat(2000)),
  );
  fc.assert(
    fc.property(fc.array(result, { minLength: 1, maxLength: 26, size: 'max' }), (results) =>
      checkBubbles(layOutBubbles(results).bubbles),
    ),
    { seed: 1, numRuns: 200 },
  );
}

it('gives four times the stake twice the radius', () => {
  const [larger, smaller] = layOutBubbles([
    [40_000, 80],
    [10_000, 120],
  ]).bubbles;

  expect(larger.radius / smaller.radius).toBeCloseTo(2);
});

it('centres a bubble on its return rate', () => {
  const { plot, bubbles } = layOutBubbles([[10_000, 75]]);

  expect(bubbles[0].y).toBe(plot.scaleY(75));
});

it('puts a course above 1,000% on the top edge', () => {
  const { plot, bubbles } = layOutBubbles([[100, 5_000_000]]);

  expect(bubbles[0].y).toBe(plot.box.top);
});

it('labels all 26 courses when their return rates differ', () => {
  const results = RACECOURSES.map((_, index) => [200_000 / (index + 1), 10 + ((index * 53) % 130)]);

  expect(layOutBubbles(results).bubbles.filter((bubble) => bubble.labelBox)).toHaveLength(26);
});

it('moves a label above its bubble when the break-even line would cross it', () => {
  const [bubble] = layOutBubbles([[10_000, 102]]).bubbles;

  expect(bubble.labelBox.bottom).toBeLessThan(bubble.y);
});

it('never lets two labels collide', () => {
  assertForAnyBubbles((bubbles) => {
    const boxes = bubbles.flatMap((bubble) => bubble.labelBox ?? []);
    const collidingBoxes = boxes.filter((box) =>
      boxes.some((other) => other !== box && hasBoxOverlap(box, other)),
    );

    expect(collidingBoxes).toEqual([]);
  });
});

it('never clips a bubble', () => {
  const chartBox = { left: 0, top: 0, right: SIZE.width, bottom: SIZE.height };

  assertForAnyBubbles((bubbles) => {
    const clippedBubbles = bubbles.filter(
      ({ x, y, radius }) =>
        !isBoxInside(
          { left: x - radius, right: x + radius, top: y - radius, bottom: y + radius },
          chartBox,
        ),
    );

    expect(clippedBubbles).toEqual([]);
  });
});

describe('findTappedBubbleGroup', () => {
  const bubbles = [
    { group: 'large', x: 100, y: 100, radius: 30 },
    {
      group: 'small',
      x: 110,
      y: 100,
      radius: 5,
      labelBox: { left: 90, right: 130, top: 132, bottom: 146 },
    },
  ];

  it('selects a small bubble that lies inside a large one', () => {
    expect(findTappedBubbleGroup(bubbles, { x: 108, y: 100 })).toBe('small');
  });

  it('selects the course of a tapped label, although another bubble is nearer', () => {
    expect(findTappedBubbleGroup(bubbles, { x: 100, y: 135 })).toBe('small');
  });

  it('selects the nearest outline when the tap is outside every bubble', () => {
    expect(findTappedBubbleGroup(bubbles, { x: 140, y: 100 })).toBe('large');
  });
});
