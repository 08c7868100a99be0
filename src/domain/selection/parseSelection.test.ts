import { formatSelection } from './formatSelection';
import { parseSelection, readSelection } from './parseSelection';

function createSingle(...combinations) {
  return { method: 'single', combinations };
}

function createWheel(keys, keyPositions, partners) {
  return { method: 'wheel', keys, keyPositions, partners };
}

// prettier-ignore
const READABLE_TEXTS = [
  ['win', '05', createSingle([5])],
  ['place', '3, 5', createSingle([3], [5])],
  ['quinella', '3-7', createSingle([3, 7])],
  ['quinella', '３－７', createSingle([3, 7])],
  ['quinella', '3 = 7', createSingle([3, 7])],
  ['quinella', '3,7', createSingle([3, 7])],
  ['quinella', '1-3, 1-5', createSingle([1, 3], [1, 5])],
  ['bracket_quinella', '3―3', createSingle([3, 3])],
  ['exacta', '7>3', createSingle([7, 3])],
  ['exacta', '7-3', createSingle([7, 3])],
  ['trio', '03—08—11', createSingle([3, 8, 11])],
  ['trifecta', '08→03→11', createSingle([8, 3, 11])],
  ['quinella', 'BOX 1,4,9', { method: 'box', numbers: [1, 4, 9] }],
  ['quinella', '01；04；09 ＢＯＸ', { method: 'box', numbers: [1, 4, 9] }],
  ['trio', '1.4.9ボックス', { method: 'box', numbers: [1, 4, 9] }],
  ['trio', '1-4-9-24 ﾎﾞｯｸｽ', { method: 'box', numbers: [1, 4, 9, 24] }],
  ['quinella', '4-1,8,10', createWheel([4], [1], [1, 8, 10])],
  ['trio', '4-1,8,10', createWheel([4], [1], [1, 8, 10])],
  ['trio', '軸2頭ながし 03；08／05；11', createWheel([3, 8], [1, 2], [5, 11])],
  ['trio', '軸2頭ながし 03／08／05；11', createWheel([3, 8], [1, 2], [5, 11])],
  ['exacta', '2着ながし 08／03；05', createWheel([8], [2], [3, 5])],
  ['exacta', '3,5→8 流し', createWheel([8], [2], [3, 5])],
  ['trifecta', '3着ながし 08／03；05；11', createWheel([8], [3], [3, 5, 11])],
  ['trifecta', '1・3着ながし 08／05；11／03', createWheel([8, 3], [1, 3], [5, 11])],
  ['trifecta', '1・3着ながし 08；03／05；11', createWheel([8, 3], [1, 3], [5, 11])],
  ['exacta', 'ながしマルチ 08／03', { method: 'multi', keys: [8], partners: [3] }],
  ['trifecta', '軸1頭ながしマルチ 04／01；08', { method: 'multi', keys: [4], partners: [1, 8] }],
  ['quinella', '1,2-3,4', { method: 'formation', groups: [[1, 2], [3, 4]] }],
  ['trio', 'フォーメーション 03／05；08／05；11', { method: 'formation', groups: [[3], [5, 8], [5, 11]] }],
];

describe('parseSelection', () => {
  it.each(READABLE_TEXTS)('reads the %s %s', (betType, text, expected) => {
    expect(parseSelection(text, betType)).toEqual(expected);
  });

  it.each(READABLE_TEXTS)('reads the formatted %s %s', (betType, _text, selection) => {
    expect(parseSelection(formatSelection(selection, betType), betType)).toEqual(selection);
  });

  it.each([
    ['four numbers with no method', 'trio', '1,4,9,10'],
    ['numbers with no order', 'exacta', '3,7'],
    ['an equals sign in an ordered type', 'exacta', '3=7'],
    ['a wheel with no key position', 'exacta', 'ながし 08／03；05'],
    ['a key in a position that the type lacks', 'exacta', '3着ながし 08／03；05'],
    ['two keys in one position', 'trifecta', '1・1着ながし 08；03／05；11'],
    ['odds', 'quinella', '5.2'],
    ['a repeated horse', 'quinella', '3-3'],
    ['too few horses', 'trio', 'BOX 1,4'],
    ['too many horses', 'quinella', '1-2-3'],
    ['a pair for a win', 'win', '3-7'],
    ['a horse above 24', 'win', '25'],
    ['a bracket above 8', 'bracket_quinella', '3-9'],
    ['a method that the type lacks', 'quinella', 'マルチ 1-2,3'],
    ['a sentence with numbers', 'quinella', '3-7 が本線'],
    ['a weight change', 'win', '-4kg'],
    ['a WIN5', 'win5', '1-2-3-4-5'],
  ])('returns null for %s', (_description, betType, text) => {
    expect(parseSelection(text, betType)).toBeNull();
  });
});

describe('readSelection', () => {
  it('keeps unreadable text', () => {
    expect(readSelection(' ◎から ', 'trio')).toEqual({ method: 'text', text: '◎から' });
  });

  it('returns null for blank text', () => {
    expect(readSelection(' ', 'trio')).toBeNull();
  });
});
