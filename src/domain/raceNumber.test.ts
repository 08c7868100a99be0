import { parseCourseAndNumber, parseRaceNumber } from './raceNumber';

describe('parseRaceNumber', () => {
  it.each([
    ['1', 1],
    ['12', 12],
    ['05', 5],
    ['11R', 11],
    [' 11 r ', 11],
    ['５Ｒ', 5],
    ['中山11R', 11],
    ['Nakayama 11R', 11],
    ['R11', 11],
    ['Race 11', 11],
    ['第11レース', 11],
  ])('reads "%s" as %i', (text, expected) => {
    expect(parseRaceNumber(text)).toBe(expected);
  });

  it.each(['', 'R', '0', '13R', '111', '-1', '1.5', 'G1', 'WIN5', '3歳未勝利', 'Ascot 3R'])(
    'returns null for "%s"',
    (text) => {
      expect(parseRaceNumber(text)).toBeNull();
    },
  );
});

it.each([
  ['京都10R', { courseId: 'kyoto', raceNumber: 10 }],
  ['10R', { courseId: null, raceNumber: 10 }],
])('parseCourseAndNumber reads "%s"', (text, expected) => {
  expect(parseCourseAndNumber(text)).toEqual(expected);
});
