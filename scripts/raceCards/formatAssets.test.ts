import { formatCourseDistances, formatRaceCards } from './formatAssets';

const CARD_HEADER =
  'date,course_id,race_number,name_ja,race_class,age_condition,surface,distance_m';
const NO_FIXTURES = 'date,course_id\n';

it('writes a meeting on one line, with its races by number', () => {
  const cards = `${CARD_HEADER}
2026-12-27,hanshin,10,千里山特別,class_2,3+,turf,1600
2026-12-27,hanshin,2,,maiden,2,dirt,1800`;

  expect(formatRaceCards(cards, NO_FIXTURES).get('2026')).toBe(
    '{\n  "2026-12-27 hanshin": ["2,maiden,2,dirt,1800,","10,class_2,3+,turf,1600,千里山特別"]\n}\n',
  );
});

it('leaves a fixture empty until it has a card', () => {
  const cards = `${CARD_HEADER}\n2027-01-04,kyoto,1,,maiden,3,dirt,1200`;
  const fixtures = 'date,course_id\n2027-01-04,kyoto\n2027-01-05,kyoto';

  expect(JSON.parse(formatRaceCards(cards, fixtures).get('2027'))).toEqual({
    '2027-01-04 kyoto': ['1,maiden,3,dirt,1200,'],
    '2027-01-05 kyoto': [],
  });
});

it('rejects an unknown surface', () => {
  const cards = `${CARD_HEADER}\n2027-01-04,kyoto,1,,maiden,3,sand,1200`;

  expect(() => formatRaceCards(cards, NO_FIXTURES)).toThrow('surface');
});

it('keeps the distances of a course in their order', () => {
  const distances = 'course_id,surface,distance_m\noi,dirt,1600\noi,dirt,1200';

  expect(formatCourseDistances(distances)).toBe('{\n  "oi": [["dirt",1600],["dirt",1200]]\n}\n');
});
