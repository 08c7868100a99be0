import { listShortCells, type Row } from '@/csv/table/table';
import type { Field } from '@/domain/fileRows';
import { foldText } from '@/domain/textFolding';

/** The headers that name each field, after normalizeHeader, separated by spaces. */
type HeaderTier = Partial<Record<Field, string>>;

const SPECIFIC_HEADERS: Record<Field, string> = {
  date: 'date racedate 日付 開催日 年月日 開催年月日 レース日 施行日',
  course: 'course racecourse venue 競馬場 競馬場名 場名 開催場 開催地 回場日',
  raceName: 'racename レース名 競走名',
  raceNumber: 'racenumber raceno race# r レース番号 レースno 競走番号',
  betType: 'bettype 式別 券種 馬券種 馬券種別 馬券種類 馬券の種類 賭式 式別買い目',
  selection: 'selection 馬/組番 買い目 買目',
  stake:
    'stake stakeyen betamount 購入金額 購入額 投資額 投資金額 投票金額 賭け金 賭金 掛け金 掛金',
  payout: 'payout payoutyen 払戻 払戻金 払戻金額 払戻額 払戻し 払い戻し 払い戻し金 回収額 回収金額',
  profit: 'profit profityen profit/loss p/l p&l 収支 損益',
  refund: 'refund 返還金額 返還額 返還金',
  status: 'status 状態 ステータス',
  note: 'note notes memo メモ',
  surface: 'surface 芝/ダート 芝・ダート 芝ダート 芝/ダ 芝・ダ 芝ダ',
  distance: 'distance distancem 距離',
  grade: 'grade グレード 格付け',
  weekday: 'weekday 曜日',
  // An export
  refundedStake: 'refundedstake',
  raceClass: 'raceclass',
  // JRA's download
  payoutOrRefund: '払戻/返還金額',
  outcome: '的中/返還',
  dividend: '払戻単価',
};

/** `レース` is the race name, or the race number when another column holds the name. */
const GENERIC_HEADERS: HeaderTier = {
  date: '購入日 投票日 日時 日にち',
  course: 'track 場所 会場 開催 場',
  raceName: 'race レース',
  raceNumber: 'race レース',
  betType: 'type 種別 種類 馬券',
  selection: 'horses 組番 馬番',
  stake: 'amount totalamount totalstake wager 金額 合計金額 総額 購入総額 投資 購入',
  payout: 'return returns winnings 回収',
  profit: '利益',
  refund: '返還',
  status: 'result 結果',
  note: 'comment comments remarks 備考 コメント',
};

/**
 * From the most to the least certain: a tier counts only for a field that no earlier one found.
 * `コース` is the surface when another column holds the racecourse, and `馬場` is then the going.
 */
const HEADER_TIERS: HeaderTier[] = [
  SPECIFIC_HEADERS,
  GENERIC_HEADERS,
  { course: 'コース', surface: 'コース' },
  { surface: '馬場' },
];

export const HEADER_RULES = HEADER_TIERS.flatMap((tier) =>
  Object.entries(tier).map(([field, headers]) => ({
    field: field as Field,
    headers: headers.split(' '),
  })),
);

/** The fields that identify a bet and its amounts. The fields of a group replace each other. */
export const MAIN_FIELD_GROUPS: Field[][] = [
  ['date'],
  ['course'],
  ['raceName', 'raceNumber'],
  ['betType'],
  ['stake'],
  ['payout', 'payoutOrRefund', 'profit'],
];

const MAIN_GROUPS_BY_HEADER = new Map(
  MAIN_FIELD_GROUPS.flatMap((group) =>
    HEADER_RULES.filter(({ field }) => group.includes(field)).flatMap(({ headers }) =>
      headers.map((header) => [header, group] as const),
    ),
  ),
);

// Only these units are dropped: an amount under `購入額(千円)` is not in yen.
const IGNORED_HEADER_TEXT_PATTERN = /[([](?:円|¥|\\|yen|jpy|m)[)\]]|[\s_.:-]/g;

function normalizeHeader(header: string): string {
  return foldText(header).replace(IGNORED_HEADER_TEXT_PATTERN, '');
}

export function listNormalizedHeaders(row: Row): string[] {
  return listShortCells(row).map(normalizeHeader);
}

/** Returns how many of MAIN_FIELD_GROUPS the cells of row name. */
export function countMainFields(row: Row): number {
  const groups = listNormalizedHeaders(row).flatMap((header) => {
    const group = MAIN_GROUPS_BY_HEADER.get(header);
    return group ? [group] : [];
  });
  return new Set(groups).size;
}

/** Files that were joined into one repeat their header. Cells that name no main field may differ. */
export function isRepeatedHeader(row: Row, headerRow: Row): boolean {
  const cells = listNormalizedHeaders(row);
  const headers = listNormalizedHeaders(headerRow);
  const mainIndexes = [...headers.keys()].filter((index) =>
    MAIN_GROUPS_BY_HEADER.has(headers[index] ?? ''),
  );
  const comparedIndexes = mainIndexes.length > 0 ? mainIndexes : [...headers.keys()];
  return comparedIndexes.every((index) => cells[index] === headers[index]);
}
