import fc from 'fast-check';

import { BET_TYPES, type BetDetails, type BetType } from '@/domain/bet';
import { GRADES, RACE_CLASSES, SURFACES } from '@/domain/race';
import { countCombinations } from '@/domain/selection/expandSelection';
import { readSelection } from '@/domain/selection/parseSelection';
import {
  type HorseSelection,
  type Selection,
  TICKET_RULES,
  type TicketRules,
} from '@/domain/selection/selection';
import { isBlank, parseNote, parseRaceName } from '@/domain/validation';

const textArbitrary = fc
  .oneof(
    fc.string({ unit: fc.constantFrom(...`=+-@＝'",;\t\r\n \0\x1b\uFEFF1Ra髙ｱ🐎`) }),
    fc.string({ unit: 'binary', maxLength: 100 }),
  )
  .map((text) => {
    const note = parseNote(text);
    return note.isValid ? note.value : '';
  });

function createHorsesArbitrary(rules: TicketRules): fc.Arbitrary<HorseSelection> {
  const { positionCount, isOrdered, usesBrackets, methods } = rules;
  const allNumbers = usesBrackets ? [1, 3, 4, 8] : [1, 2, 5, 9, 12, 18];
  const pickNumbers = (minLength: number, maxLength = 4) =>
    fc.subarray(allNumbers, { minLength, maxLength });
  const combination = isOrdered
    ? fc.shuffledSubarray(allNumbers, { minLength: positionCount, maxLength: positionCount })
    : pickNumbers(positionCount, positionCount);
  const keysAndPartners = fc
    .tuple(pickNumbers(1, Math.max(1, positionCount - 1)), pickNumbers(1))
    .map(([keys, numbers]) => ({ keys, partners: numbers.filter((n) => !keys.includes(n)) }));
  const pickPositions = (count: number) =>
    fc.subarray([1, 2, 3].slice(0, isOrdered ? positionCount : count), {
      minLength: count,
      maxLength: count,
    });

  const arbitrariesByMethod = {
    single: fc
      .uniqueArray(combination, { minLength: 1, maxLength: 3, selector: String })
      .map((combinations) => ({ method: 'single' as const, combinations })),
    box: pickNumbers(positionCount).map((numbers) => ({ method: 'box' as const, numbers })),
    wheel: keysAndPartners.chain((wheel) =>
      pickPositions(wheel.keys.length).map((keyPositions) => ({
        method: 'wheel' as const,
        ...wheel,
        keyPositions,
      })),
    ),
    multi: keysAndPartners.map((wheel) => ({ method: 'multi' as const, ...wheel })),
    formation: fc
      .array(pickNumbers(1), { minLength: positionCount, maxLength: positionCount })
      .map((groups) => ({ method: 'formation' as const, groups })),
  };
  return fc.oneof(...methods.map((method) => arbitrariesByMethod[method]));
}

function createSelectionArbitrary(betType: BetType): fc.Arbitrary<Selection | null> {
  const rules = TICKET_RULES[betType];
  const textSelection = textArbitrary.map((text) =>
    isBlank(text) ? null : readSelection(text, betType),
  );
  if (rules === null) {
    return textSelection;
  }
  const horses = createHorsesArbitrary(rules).filter(
    (selection) => countCombinations(selection, betType) > 0,
  );
  return fc.oneof({ weight: 3, arbitrary: horses }, textSelection, fc.constant(null));
}

const amountsArbitrary = fc.oneof(
  fc.record({
    stakeYen: fc.constantFrom(100, 500, 9_999_800),
    refundYen: fc.constantFrom(0, 0, 200),
    payoutYen: fc.constantFrom(0, 10, 2500, 1_000_000_000),
    isPending: fc.constant(false),
  }),
  fc.constantFrom(
    { stakeYen: 500, refundYen: 0, payoutYen: 0, isPending: true },
    { stakeYen: 300, refundYen: 200, payoutYen: 0, isPending: true },
    { stakeYen: 0, refundYen: 500, payoutYen: 0, isPending: false },
  ),
);

export const betDetailsArbitrary: fc.Arbitrary<BetDetails> = fc
  .constantFrom(...BET_TYPES)
  .chain((betType) =>
    fc
      .tuple(
        amountsArbitrary,
        createSelectionArbitrary(betType),
        fc.oneof(textArbitrary, fc.constant('500')),
      )
      .map(([amounts, selection, note]) => ({ betType, ...amounts, selection, note })),
  );

const raceNameArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constant('') },
  {
    weight: 3,
    arbitrary: fc.constantFrom('2歳未勝利', '４Ｒ', 'Total', '有馬記念', 'フェアリーS'),
  },
  textArbitrary.filter((text) => parseRaceName(text).isValid),
);

/**
 * Few dates, courses, numbers and names, so that races often resemble each other. Nakayama has a
 * race card on the first date, and an unnumbered graded race on the second.
 */
export const raceOptionsArbitrary = fc.record({
  date: fc.constantFrom('2026-12-27', '2027-01-10'),
  courseId: fc.constantFrom('nakayama', 'nakayama', 'overseas', 'other'),
  raceNumber: fc.constantFrom(null, 1, 4, 11),
  name: raceNameArbitrary,
  grade: fc.option(fc.constantFrom(...GRADES), { freq: 2 }),
  raceClass: fc.option(fc.constantFrom(...RACE_CLASSES), { freq: 2 }),
  surface: fc.constantFrom(null, ...SURFACES),
  distanceM: fc.option(fc.integer({ min: 200, max: 5000 }), { freq: 2 }),
});
