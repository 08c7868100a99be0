import type { DateRange } from '@/domain/dates';
import type { SearchTerm } from '@/domain/search';
import { convertToHiragana } from '@/domain/textFolding';

import {
  buildRaceCondition,
  createCondition,
  joinConditions,
  type SqlFragment,
} from './sqlConditions';

type Term<Kind> = Extract<SearchTerm, { kind: Kind }>;

/** Returns no condition for empty values, so that a scan evaluates only those that can match. */
function buildMembership(columnSql: string, values: readonly string[]): SqlFragment[] {
  return values.length === 0
    ? []
    : [createCondition(`${columnSql} IN (SELECT value FROM json_each(?))`, JSON.stringify(values))];
}

/** Returns a GLOB pattern that finds text, with each katakana in either script: `*[ドど][ウう]*`. */
function createGlobPattern(text: string): string {
  const pattern = text
    .replace(/[*?[]/g, '[$&]')
    .replace(/[ァ-ヶ]/g, (katakana) => `[${katakana}${convertToHiragana(katakana)}]`);
  return `*${pattern}*`;
}

/** Finds text in the note, and in a selection that is only text. */
function buildTextCondition(text: string): SqlFragment {
  const pattern = createGlobPattern(text);
  // The first line of the condition repeats that of the partial index bets_with_text.
  return createCondition(
    `bets.bet_key IN (
      SELECT bet_key FROM bets
      WHERE (folded_note <> '' OR (selection_method IS NULL AND folded_selection <> ''))
        AND (folded_note GLOB ? OR (selection_method IS NULL AND folded_selection GLOB ?))
    )`,
    pattern,
    pattern,
  );
}

/**
 * Matches a selection that has all the numbers. When they name a combination, a ticket of single
 * combinations must have that one. folded_selection has two digits a number, as in `03―07`.
 */
function buildSelectionCondition({ numbers, isCombination }: Term<'numbers'>): SqlFragment {
  const paddedNumbers = numbers.map((number) => String(number).padStart(2, '0'));
  const conditions = [
    createCondition('bets.selection_method IS NOT NULL'),
    ...paddedNumbers.map((digits) => createCondition('instr(bets.folded_selection, ?)', digits)),
  ];
  if (isCombination) {
    conditions.push(
      createCondition(
        `(bets.selection_method <> 'single'
          OR instr(bets.folded_selection, ?) OR instr(bets.folded_selection, ?))`,
        paddedNumbers.join('→'),
        [...paddedNumbers].sort().join('―'),
      ),
    );
  }
  return joinConditions('AND', conditions);
}

function buildWordConditions(term: Term<'word'>, dateRange?: DateRange): SqlFragment[] {
  const raceConditions = [
    ...buildMembership('races.course_id', term.courseIds),
    ...buildMembership('races.grade', term.grades),
    createCondition('races.folded_names GLOB ?', createGlobPattern(term.text)),
    // The id of a master race is `<year>-<nameId>`.
    ...buildMembership(`races.source = 'master' AND substr(races.id, 6)`, term.raceNameIds),
  ];
  return [
    buildRaceCondition(joinConditions('OR', raceConditions), dateRange),
    ...buildMembership('bets.bet_type', term.betTypes),
    ...buildMembership('bets.selection_method', term.methods),
    buildTextCondition(term.text),
  ];
}

/** Returns the condition on `bets` for one term of a search among the bets of dateRange. */
export function buildSearchCondition(term: SearchTerm, dateRange?: DateRange): SqlFragment {
  switch (term.kind) {
    case 'raceNumber':
      return buildRaceCondition(
        createCondition('races.race_number = ?', term.raceNumber),
        dateRange,
      );
    case 'numbers':
      return joinConditions('OR', [buildSelectionCondition(term), buildTextCondition(term.text)]);
    case 'word':
      return joinConditions('OR', buildWordConditions(term, dateRange));
  }
}
