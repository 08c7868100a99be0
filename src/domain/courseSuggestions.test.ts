import { suggestCourseIds } from './courseSuggestions';

const NO_CANDIDATES = { listedCourseIds: [], adjacentCourseIds: [], recentCourseIds: [] };

it('ranks the date above adjacent dates, and those above recent bets', () => {
  const courseIds = suggestCourseIds({
    listedCourseIds: ['nakayama'],
    adjacentCourseIds: ['kyoto'],
    recentCourseIds: ['kochi', 'saga'],
  });

  expect(courseIds).toEqual(['nakayama', 'kyoto', 'kochi']);
});

it('puts the course of the latest bet first among the courses of the date', () => {
  const [courseId] = suggestCourseIds({
    ...NO_CANDIDATES,
    listedCourseIds: ['kyoto', 'nakayama'],
    recentCourseIds: ['nakayama', 'kyoto'],
  });

  expect(courseId).toBe('nakayama');
});

it('suggests three major courses when nothing is known', () => {
  expect(suggestCourseIds(NO_CANDIDATES)).toEqual(['tokyo', 'hanshin', 'oi']);
});
