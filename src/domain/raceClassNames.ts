import type { IsoDate } from './dates';
import { RACE_CLASSES, type RaceClass, type Surface } from './race';
import { foldText } from './textFolding';

const CLASS_NAMES: Record<RaceClass, string> = {
  newcomer: '新馬',
  maiden: '未勝利',
  class_1: '1勝クラス',
  class_2: '2勝クラス',
  class_3: '3勝クラス',
  open: 'オープン',
};

/** Until this date, JRA named the three winners' classes after prize money. */
const CLASS_RENAME_DATE = '2019-06-01';
const PRIZE_CLASS_NAMES = {
  ...CLASS_NAMES,
  class_1: '500万下',
  class_2: '1000万下',
  class_3: '1600万下',
};

const CLASS_PATTERNS: Record<RaceClass, RegExp> = {
  newcomer: /新馬|メイクデビュー/,
  maiden: /未勝利/,
  class_1: /1勝クラス|1勝$|(?:^|\D)500万下/,
  class_2: /2勝クラス|2勝$|1000万下/,
  class_3: /3勝クラス|3勝$|1600万下/,
  open: /(?:^|歳|上|障害)\s?オープン$/,
};

interface RaceEligibility {
  date: IsoDate;
  /** `3` for three-year-olds, `3+` for three-year-olds and older. */
  ageCondition: string;
  raceClass: RaceClass;
  surface: Surface;
}

/** Returns the name of a JRA race that has none of its own, such as `3歳以上1勝クラス`. */
export function formatClassName({
  date,
  ageCondition,
  raceClass,
  surface,
}: RaceEligibility): string {
  const prefix = surface === 'jump' ? '障害' : '';
  const age = ageCondition.endsWith('+')
    ? `${ageCondition.slice(0, -1)}歳以上`
    : `${ageCondition}歳`;
  const classNames = date < CLASS_RENAME_DATE ? PRIZE_CLASS_NAMES : CLASS_NAMES;
  return `${prefix}${age}${classNames[raceClass]}`;
}

/** Returns the class that a name such as `3歳未勝利` states, or null. */
export function parseRaceClass(name: string): RaceClass | null {
  const foldedName = foldText(name);
  return RACE_CLASSES.find((raceClass) => CLASS_PATTERNS[raceClass].test(foldedName)) ?? null;
}
