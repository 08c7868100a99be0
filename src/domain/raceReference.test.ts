import { createRaceReference, getTypedName } from './raceReference';

function createReference(raceNumber, typedName) {
  return createRaceReference({
    date: '2026-12-27',
    courseId: 'nakayama',
    raceNumber,
    typedName,
  });
}

describe('createRaceReference', () => {
  it('names a race that has only a number in each language', () => {
    expect(createReference(9, '').name).toEqual({ en: 'Nakayama 9R', ja: '中山9R' });
  });

  it.each(['', 'Whole day', 'レース指定なし'])(
    'reads "%s" with no number as the whole day',
    (name) => {
      expect(createReference(null, name).name).toEqual({ en: 'Whole day', ja: 'レース指定なし' });
    },
  );

  it('keeps a typed name in both languages', () => {
    expect(createReference(9, '冬至特別').name).toEqual({ en: '冬至特別', ja: '冬至特別' });
  });

  it.each(['9R', '中山9R', 'Nakayama 9R'])('reads the typed name "%s" as a number', (typedName) => {
    expect(createReference(null, typedName)).toMatchObject({
      raceNumber: 9,
      name: { en: 'Nakayama 9R', ja: '中山9R' },
    });
  });
});

describe('getTypedName', () => {
  it('returns the name that the user typed', () => {
    expect(getTypedName(createReference(9, '冬至特別'))).toBe('冬至特別');
  });

  it('returns an empty string for a generated name', () => {
    expect(getTypedName(createReference(9, ''))).toBe('');
  });
});
