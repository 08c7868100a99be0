import {
  changeMethod,
  removeListedCombination,
  startNextCombination,
  toggleNumber,
} from './draftEdits';
import { TICKET_RULES } from './selection';
import { createDraft, createEmptyDraft, toSelection } from './selectionDraft';

/** Each toggle is a group index and a number. */
function createToggledDraft(betType, method, ...toggles) {
  const rules = TICKET_RULES[betType];
  return toggles.reduce(
    (draft, [groupIndex, number]) => toggleNumber(draft, groupIndex, number, rules),
    createEmptyDraft(method, rules),
  );
}

describe('toggleNumber', () => {
  it.each([
    [
      'removes a selected number',
      'trio',
      'box',
      [
        [0, 4],
        [0, 7],
        [0, 4],
      ],
      [[7]],
    ],
    [
      'replaces the oldest number of a full group',
      'quinella',
      'single',
      [
        [0, 4],
        [0, 7],
        [0, 1],
      ],
      [[7, 1]],
    ],
    [
      'takes any count of horses for win',
      'win',
      'single',
      [
        [0, 4],
        [0, 7],
      ],
      [[4, 7]],
    ],
    [
      'moves a horse between the positions of a single',
      'exacta',
      'single',
      [
        [0, 4],
        [1, 4],
      ],
      [[], [4]],
    ],
    [
      'moves a partner to the keys',
      'trio',
      'wheel',
      [
        [1, 4],
        [1, 7],
        [0, 4],
      ],
      [[4], [7]],
    ],
    [
      'repeats a horse in a formation',
      'exacta',
      'formation',
      [
        [0, 4],
        [1, 4],
      ],
      [[4], [4]],
    ],
    [
      'pairs a bracket with itself',
      'bracket_quinella',
      'single',
      [
        [0, 3],
        [1, 3],
      ],
      [[3], [3]],
    ],
  ])('%s', (_description, betType, method, toggles, expectedGroups) => {
    expect(createToggledDraft(betType, method, ...toggles).groups).toEqual(expectedGroups);
  });

  it('gives a second key the second position', () => {
    expect(createToggledDraft('trifecta', 'wheel', [0, 9], [0, 2]).keyPositions).toEqual([1, 2]);
  });

  it('keeps the position of a key that is replaced', () => {
    const draft = { ...createToggledDraft('exacta', 'wheel', [0, 9]), keyPositions: [2] };

    expect(toggleNumber(draft, 0, 5, TICKET_RULES.exacta).keyPositions).toEqual([2]);
  });
});

describe('a list of singles', () => {
  const rules = TICKET_RULES.quinella;
  const listedDraft = startNextCombination(
    createToggledDraft('quinella', 'single', [0, 7], [0, 3]),
    rules,
  );

  it('gains the combination that is entered next', () => {
    const draft = { ...listedDraft, groups: [[5, 1]] };

    expect(toSelection(draft, rules).combinations).toEqual([
      [3, 7],
      [1, 5],
    ]);
  });

  it('holds a repeated combination once', () => {
    const draft = { ...listedDraft, groups: [[3, 7]] };

    expect(toSelection(draft, rules).combinations).toEqual([[3, 7]]);
  });

  it('loses a removed combination', () => {
    expect(toSelection(removeListedCombination(listedDraft, 0), rules).combinations).toEqual([]);
  });
});

describe('changeMethod', () => {
  const rules = TICKET_RULES.trifecta;
  const SELECTIONS = {
    single: { method: 'single', combinations: [[8, 3, 11]] },
    box: { method: 'box', numbers: [1, 4, 9, 12] },
    wheel: { method: 'wheel', keys: [4], keyPositions: [2], partners: [1, 8, 10] },
    formation: { method: 'formation', groups: [[4], [1, 8], [1, 8, 10]] },
  };

  it.each([
    ['single', 'box', [[8, 3, 11]]],
    ['single', 'wheel', [[8], [3, 11]]],
    ['single', 'formation', [[8], [3], [11]]],
    ['box', 'single', [[], [], []]],
    ['box', 'wheel', [[], [1, 4, 9, 12]]],
    ['wheel', 'single', [[4], [], []]],
    ['wheel', 'box', [[4, 1, 8, 10]]],
    ['wheel', 'formation', [[1, 8, 10], [4], [1, 8, 10]]],
    ['formation', 'wheel', [[4], [1, 8, 10]]],
  ])('turns a %s into a %s with the groups %j', (fromMethod, toMethod, expectedGroups) => {
    const draft = createDraft(SELECTIONS[fromMethod], rules);

    expect(changeMethod(draft, toMethod, rules).groups).toEqual(expectedGroups);
  });
});
