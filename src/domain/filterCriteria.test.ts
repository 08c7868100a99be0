import { createTestBetDetails, createTestRaceDetails } from '@test/database/testDatabase';

import { keepMatchingCriteria } from './filterCriteria';

const BET = { ...createTestBetDetails({}), race: createTestRaceDetails({ raceClass: 'maiden' }) };

it('keeps every criterion that the bet matches', () => {
  const criteria = {
    betType: 'win',
    result: 'lost',
    organiser: 'central',
    surface: 'dirt',
    raceClass: 'maiden',
    courseId: 'nakayama',
  };

  expect(keepMatchingCriteria(criteria, BET)).toEqual(criteria);
});

it.each([
  { result: 'hit' },
  { organiser: 'local' },
  { surface: 'turf' },
  { raceClass: 'G1' },
  { courseId: 'oi' },
])('drops only %j, which hides the bet', (criterion) => {
  expect(keepMatchingCriteria({ betType: 'win', ...criterion }, BET)).toEqual({ betType: 'win' });
});
