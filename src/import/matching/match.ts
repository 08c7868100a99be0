import type { StoredBet } from '@/domain/storedRecords';

/**
 * `certain`: a duplicate or an update. The others are questions. `alike`: the same race, type and
 * stake. `unnumbered`: alike, but one side's race has no number. `storedTotal` and `fileTotal`: that
 * side is one total, to which the tickets of the other side add up.
 */
export type MatchKind = 'certain' | 'alike' | 'unnumbered' | 'storedTotal' | 'fileTotal';

/** `separate` keeps both sides. For a certain match, it is "Add anyway". */
export type MatchAnswer = 'same' | 'sameWithFilePayout' | 'separate';

/** Rows and stored bets that may be the same tickets. Only a total has several on one side. */
export interface Match {
  /** The same in every preview of the same files. */
  id: string;
  kind: MatchKind;
  rows: StoredBet[];
  bets: StoredBet[];
  /** The user's answer, or else the preselected one. */
  answer: MatchAnswer;
}

export interface MatchAnswers {
  byMatchId: ReadonlyMap<string, MatchAnswer>;
  /** True keeps both sides of every question that byMatchId lacks, and proposes no other partner. */
  keepsOthersSeparate: boolean;
}

export const NO_MATCH_ANSWERS: MatchAnswers = { byMatchId: new Map(), keepsOthersSeparate: false };

export function isOneTicket({ answer }: Match): boolean {
  return answer !== 'separate';
}

export function isQuestion({ kind }: Match): boolean {
  return kind !== 'certain';
}

export function isTotalMatch({ kind }: Match): boolean {
  return kind === 'storedTotal' || kind === 'fileTotal';
}

/** Returns the rows and the bets of matches. */
export function collectRecords(matches: readonly Match[]): Set<StoredBet> {
  return new Set(matches.flatMap(({ rows, bets }) => rows.concat(bets)));
}

interface MatchSides {
  /** The stored bet of a pair, or the separate tickets of a total. */
  keptRecords: StoredBet[];
  /** The row of a pair, or the total. */
  removedRecord: StoredBet;
}

/** Returns the records that remain, and the one that does not, when match is one ticket. */
export function getMatchSides({ id, kind, rows, bets }: Match): MatchSides {
  const isStoredTotal = kind === 'storedTotal';
  const removedRecord = isStoredTotal ? bets[0] : rows[0];
  if (!removedRecord) {
    throw new Error(`Match "${id}" has an empty side: expected a row and a bet`);
  }
  return { keptRecords: isStoredTotal ? rows : bets, removedRecord };
}

/** A row has at most one certain match, so the row's id identifies it. */
export function createCertainMatch(row: StoredBet, bet: StoredBet, answers: MatchAnswers): Match {
  const answer = answers.byMatchId.get(row.id) ?? 'same';
  return { id: row.id, kind: 'certain', rows: [row], bets: [bet], answer };
}

export function createQuestion(
  { kind, rows, bets, answer }: Omit<Match, 'id'>,
  answers: MatchAnswers,
): Match {
  const id = [kind, ...rows.concat(bets).map((record) => record.id)].join(' ');
  return {
    id,
    kind,
    rows,
    bets,
    answer: answers.byMatchId.get(id) ?? (answers.keepsOthersSeparate ? 'separate' : answer),
  };
}
