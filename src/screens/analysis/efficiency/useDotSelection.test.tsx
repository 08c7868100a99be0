import { act, renderHook } from '@testing-library/react-native';

import { createScatterAxes } from '@/domain/charts/scatterLayout';
import { createTestTotals } from '@test/domain/testTotals';

import { useDotSelection } from './useDotSelection';

const RACES = [0, 1, 2].map((raceKey) => ({ raceKey, ...createTestTotals() }));
const AXES = createScatterAxes(RACES, 'en');

it.each([
  [1, 1],
  [2, 0],
  [3, 2],
])('after %i taps on a dot of three races, selects race %i', (tapCount, expectedKey) => {
  const { result } = renderHook(() => useDotSelection(AXES, RACES, RACES[2]));

  for (let index = 0; index < tapCount; index++) {
    act(() => result.current.tapRace(RACES[2]));
  }

  expect(result.current.selectedRace.raceKey).toBe(expectedKey);
});
