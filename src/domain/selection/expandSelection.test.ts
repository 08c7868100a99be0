import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import { BET_TYPES } from '@/domain/bet';
import { ja } from '@/locales/ja';

import {
  countCombinations,
  createSelectionKey,
  decodeCombination,
  expandSelection,
} from './expandSelection';
import { parseSelection } from './parseSelection';

const vectorsPath = path.join(__dirname, '../../../test/fixtures/combination-counts.csv');
const vectors = Papa.parse(readFileSync(vectorsPath, 'utf8').trim(), { header: true }).data;

describe('countCombinations', () => {
  it.each(vectors)('is $expected_count for $bet_type $method $selection', (vector) => {
    const betType = BET_TYPES.find((type) => ja.common.betTypes[type] === vector.bet_type);
    const selection = parseSelection(`${vector.method} ${vector.selection}`, betType);

    expect(countCombinations(selection, betType)).toBe(Number(vector.expected_count));
  });

  it.each([
    { method: 'box', numbers: [1, 2] },
    { method: 'wheel', keys: [], keyPositions: [1], partners: [1, 2, 3] },
    { method: 'multi', keys: [], partners: [1, 2, 3] },
    { method: 'formation', groups: [[1], [2]] },
    { method: 'text', text: '1-2-3' },
  ])('is 0 for the trifecta %j', (selection) => {
    expect(countCombinations(selection, 'trifecta')).toBe(0);
  });
});

describe('expandSelection', () => {
  it('puts each key of a wheel at its position', () => {
    const wheel = { method: 'wheel', keys: [9, 2], keyPositions: [1, 3], partners: [3, 4] };

    expect([...expandSelection(wheel, 'trifecta')].map(decodeCombination)).toEqual([
      [9, 3, 2],
      [9, 4, 2],
    ]);
  });

  it('sorts the numbers of an unordered combination', () => {
    const single = { method: 'single', combinations: [[12, 3]] };

    expect([...expandSelection(single, 'quinella')].map(decodeCombination)).toEqual([[3, 12]]);
  });
});

describe('createSelectionKey', () => {
  function createKey(text, betType) {
    return createSelectionKey(parseSelection(text, betType), betType);
  }

  it('is equal for two methods that buy the same combinations', () => {
    expect(createKey('BOX 1,4,9', 'quinella')).toBe(createKey('4-9, 1-9, 4-1', 'quinella'));
  });

  it('differs for the two orders of an exacta', () => {
    expect(createKey('3-7', 'exacta')).not.toBe(createKey('7-3', 'exacta'));
  });

  it('is null for text', () => {
    expect(createSelectionKey({ method: 'text', text: '3-7' }, 'quinella')).toBeNull();
  });
});
