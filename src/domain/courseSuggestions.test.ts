import { suggestCourseIds } from './courseSuggestions';

const NO_EVIDENCE = { racesOnDate: [], racesOnAdjacentDates: [], recentCourseIds: [] };

it('ranks the date above adjacent dates, and those above recent bets', () => {
  const courseIds = suggestCourseIds({
    racesOnDate: [{ courseId: 'nakayama' }],
    racesOnAdjacentDates: [{ courseId: 'kyoto' }],
    recentCourseIds: ['kochi', 'saga'],
  });

  expect(courseIds).toEqual(['nakayama', 'kyoto', 'kochi']);
});

it('puts the course of the latest bet first among the courses of the date', () => {
  const [courseId] = suggestCourseIds({
    ...NO_EVIDENCE,
    racesOnDate: [{ courseId: 'kyoto' }, { courseId: 'nakayama' }],
    recentCourseIds: ['nakayama', 'kyoto'],
  });

  expect(courseId).toBe('nakayama');
});

it('suggests three major courses when nothing is known', () => {
  expect(suggestCourseIds(NO_EVIDENCE)).toEqual(['tokyo', 'hanshin', 'oi']);
});
