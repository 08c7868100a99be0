import { foldText } from '@/domain/textFolding';

/** The headers that name each column, after normalizeHeader, separated by spaces. */
const SPECIFIC_HEADERS = {
  date: 'date racedate 日付 開催日 年月日 開催年月日 レース日 施行日',
  course: 'course racecourse venue 競馬場 競馬場名 場名 開催場 開催地',
  raceName: 'racename レース名 競走名',
  raceNumber: 'racenumber raceno race# r レース番号 レースno 競走番号',
  surface: 'surface 芝/ダート 芝・ダート 芝ダート 芝/ダ 芝・ダ 芝ダ',
  distance: 'distance distancem 距離',
  grade: 'grade グレード 格付け',
  betType: 'bettype 式別 券種 馬券種 馬券種別 馬券種類 馬券の種類 賭式',
  stake:
    'stake stakeyen betamount 購入金額 購入額 投資額 投資金額 投票金額 賭け金 賭金 掛け金 掛金',
  payout: 'payout payoutyen 払戻 払戻金 払戻金額 払戻額 払戻し 払い戻し 払い戻し金 回収額 回収金額',
  refund: 'refund 返還金額 返還額 返還金',
  note: 'note notes memo メモ',
  selection: '馬/組番 買い目 買目',
  // JRA's download
  outcome: '的中/返還',
  dividend: '払戻単価',
  payoutOrRefund: '払戻/返還金額',
};

export type Column = keyof typeof SPECIFIC_HEADERS;

/** The index of each column that a file has. */
export type ColumnIndexes = Partial<Record<Column, number>>;

interface ColumnMapping {
  columnIndexes: ColumnIndexes;
  missingColumns: Column[];
  /** The columns that decide a total and that several headers name equally well. */
  repeatedColumns: Column[];
}

/**
 * Headers that count only in a file with no specific header for the column. `レース` is the race
 * name, or the race number when another column holds the name.
 */
const GENERIC_HEADERS: Partial<Record<Column, string>> = {
  date: '購入日 投票日 日時 日にち',
  course: 'track 場所 会場 開催 場',
  raceName: 'race レース',
  raceNumber: 'race レース',
  betType: 'type 種別 種類 馬券',
  stake: 'amount totalamount totalstake wager 金額 合計金額 投資 購入',
  payout: 'return returns winnings 回収',
  note: 'comment comments remarks 備考 コメント',
};

/**
 * The tiers of headers, from the most to the least certain. `コース` is the surface when another
 * column holds the racecourse, and `馬場` is then the going.
 */
const HEADER_TIERS: Partial<Record<Column, string>>[] = [
  SPECIFIC_HEADERS,
  GENERIC_HEADERS,
  { course: 'コース', surface: 'コース' },
  { surface: '馬場' },
];

/** Beside a count of combinations and a total, the stake column may hold the stake of only one. */
const COUNT_HEADER = '点数';
const TOTAL_HEADERS = ['合計', '合計額', '合計金額', '小計'];

const COLUMNS = Object.keys(SPECIFIC_HEADERS) as Column[];
const REQUIRED_COLUMNS: Column[] = ['date', 'course', 'raceName', 'betType', 'stake', 'payout'];

// Only these units are dropped: an amount under `購入額(千円)` is not in yen.
const IGNORED_HEADER_TEXT_PATTERN = /[([](?:円|¥|\\|yen|jpy|m)[)\]]|[\s_.:-]/g;

export function normalizeHeader(header: string): string {
  return foldText(header).replace(IGNORED_HEADER_TEXT_PATTERN, '');
}

function isAvailable(column: Column, columnIndexes: ColumnIndexes): boolean {
  return (
    column in columnIndexes ||
    (column === 'raceName' && 'raceNumber' in columnIndexes) ||
    (column === 'payout' && 'payoutOrRefund' in columnIndexes && 'outcome' in columnIndexes)
  );
}

/** Reads cells as a header row. Cells that name no column are ignored. */
export function mapColumns(cells: readonly string[]): ColumnMapping {
  const unusedHeaders = new Map(cells.map(normalizeHeader).entries());
  const columnIndexes: ColumnIndexes = {};
  const repeatedColumns = new Set<Column>();

  function assignColumn(column: Column, spellings: string[]) {
    const matches = [...unusedHeaders].filter(([, header]) => spellings.includes(header));
    const index = matches[0]?.[0];
    if (index === undefined || column in columnIndexes) {
      return;
    }
    columnIndexes[column] = index;
    unusedHeaders.delete(index);
    if (matches.length > 1 && REQUIRED_COLUMNS.includes(column)) {
      repeatedColumns.add(column);
    }
  }

  for (const headers of HEADER_TIERS) {
    for (const column of COLUMNS) {
      assignColumn(column, headers[column]?.split(' ') ?? []);
    }
  }
  const otherHeaders = [...unusedHeaders.values()];
  if (
    otherHeaders.includes(COUNT_HEADER) &&
    otherHeaders.some((header) => TOTAL_HEADERS.includes(header))
  ) {
    repeatedColumns.add('stake');
  }
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !isAvailable(column, columnIndexes));
  return { columnIndexes, missingColumns, repeatedColumns: [...repeatedColumns] };
}
