import { convertSelection } from './convertSelection';

const createSingles = (...combinations) => ({ method: 'single', combinations });
const createBox = (...numbers) => ({ method: 'box', numbers });
const createWheel = (keys, keyPositions, partners) => ({
  method: 'wheel',
  keys,
  keyPositions,
  partners,
});
const createMulti = (keys, partners) => ({ method: 'multi', keys, partners });
const createFormation = (...groups) => ({ method: 'formation', groups });
const createText = (text) => ({ method: 'text', text });

it.each([
  ['keeps the horse', 'win', 'place', createSingles([4]), createSingles([4])],
  ['makes the horse a key', 'win', 'trio', createSingles([4]), createWheel([4], [1], [])],
  ['boxes several horses', 'win', 'quinella', createSingles([7], [4]), createBox(4, 7)],
  ['keeps a box', 'trio', 'trifecta', createBox(1, 4, 9), createBox(1, 4, 9)],
  ['keeps the first horse', 'exacta', 'win', createSingles([7, 3]), createSingles([7])],
  ['keeps the key', 'trio', 'win', createWheel([4], [1], [1, 8]), createSingles([4])],
  [
    'merges reversed singles',
    'exacta',
    'quinella',
    createSingles([7, 3], [3, 7]),
    createSingles([3, 7]),
  ],
  ['drops the third horse', 'trifecta', 'exacta', createSingles([7, 3, 1]), createSingles([7, 3])],
  ['boxes a single', 'trio', 'quinella_place', createSingles([3, 7, 12]), createBox(3, 7, 12)],
  [
    'makes the second key a partner',
    'trio',
    'quinella',
    createWheel([4, 6], [1, 2], [1, 8]),
    createWheel([4], [1], [1, 6, 8]),
  ],
  [
    'keeps a key in second',
    'exacta',
    'trifecta',
    createWheel([4], [2], [1, 8]),
    createWheel([4], [2], [1, 8]),
  ],
  [
    'moves a key from third',
    'trifecta',
    'exacta',
    createWheel([4], [3], [1, 8]),
    createWheel([4], [1], [1, 8]),
  ],
  ['keeps a multi', 'trifecta', 'exacta', createMulti([4], [1, 8]), createMulti([4], [1, 8])],
  [
    'makes a multi a wheel',
    'trifecta',
    'trio',
    createMulti([4], [1, 8]),
    createWheel([4], [1], [1, 8]),
  ],
  [
    'drops the third group',
    'trio',
    'quinella',
    createFormation([1], [2, 3], [4]),
    createFormation([1], [2, 3]),
  ],
  [
    'adds an empty group',
    'quinella',
    'trio',
    createFormation([1], [2, 3]),
    createFormation([1], [2, 3], []),
  ],
  [
    'lists a wheel as singles',
    'bracket_quinella',
    'bracket_exacta',
    createWheel([3], [1], [1, 3]),
    createSingles([3, 1], [3, 3]),
  ],
  ['drops horses for brackets', 'quinella', 'bracket_quinella', createBox(1, 4), null],
  ['drops horses for text', 'trio', 'other', createBox(1, 4, 9), null],
  ['keeps unreadable text', 'trio', 'trifecta', createText('本命から'), createText('本命から')],
  ['reads text that fits', 'other', 'quinella', createText('3-7'), createSingles([3, 7])],
  ['drops the text of WIN5', 'win5', 'other', createText('1-2-3-4-5'), null],
])('%s from %s to %s', (_description, fromType, toType, selection, expectedSelection) => {
  expect(convertSelection(selection, fromType, toType)).toEqual(expectedSelection);
});
