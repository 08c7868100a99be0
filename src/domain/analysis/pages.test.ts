import fc from 'fast-check';

import { findPage } from './pages';

function listIndexes(count) {
  return Array.from({ length: count }, (_, index) => index);
}

it('divides eight items into two pages of four', () => {
  expect(findPage(listIndexes(8), 5, 6)).toEqual({
    items: [4, 5, 6, 7],
    startIndex: 4,
    previousPageItems: [0, 1, 2, 3],
    nextPageItems: [],
    capacity: 4,
  });
});

it('has no page before the first', () => {
  expect(findPage(listIndexes(26), 0, 6).previousPageItems).toEqual([]);
});

it('always returns a page that holds the item', () => {
  const anyPosition = fc
    .integer({ min: 1, max: 27 })
    .chain((itemCount) => fc.tuple(fc.constant(itemCount), fc.nat(itemCount - 1)));

  fc.assert(
    fc.property(anyPosition, fc.integer({ min: 1, max: 7 }), ([itemCount, index], maxPageSize) => {
      expect(findPage(listIndexes(itemCount), index, maxPageSize).items).toContain(index);
    }),
    { seed: 1, numRuns: 500 },
  );
});
