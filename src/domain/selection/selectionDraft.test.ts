import { TICKET_RULES } from './selection';
import { createDraft, toSelection } from './selectionDraft';

it.each([
  ['win', { method: 'single', combinations: [[4], [7]] }],
  [
    'quinella',
    {
      method: 'single',
      combinations: [
        [1, 3],
        [1, 5],
        [2, 9],
      ],
    },
  ],
  [
    'trifecta',
    {
      method: 'single',
      combinations: [
        [8, 3, 11],
        [3, 8, 11],
      ],
    },
  ],
  ['bracket_quinella', { method: 'single', combinations: [[3, 3]] }],
  ['trio', { method: 'box', numbers: [1, 4, 9] }],
  ['trifecta', { method: 'wheel', keys: [9, 2], keyPositions: [1, 3], partners: [3, 4] }],
  ['exacta', { method: 'multi', keys: [1], partners: [2, 3] }],
  ['trio', { method: 'formation', groups: [[1], [2, 3], [2, 3, 4]] }],
])('restores a %s selection from its draft: %j', (betType, selection) => {
  const rules = TICKET_RULES[betType];

  expect(toSelection(createDraft(selection, rules), rules)).toEqual(selection);
});
