import type { csv as english } from '@/locales/en/csv';
import type { Translation } from '@/locales/translation';

export const csv: Translation<typeof english> = {
  export: {
    empty: '書き出す馬券がまだありません',
    failed: '書き出せませんでした。空き容量を確認して、もう一度お試しください。',
  },
  pickerFailed: 'ファイルを開けませんでした。もう一度お試しください。',
  title: 'CSVの取り込み',
  previewTitle: '取り込み内容の確認',
  progress: {
    reading: { title: 'ファイルを確認中', message: '記録はまだ追加されません。' },
    importing: { title: '取り込み中', message: 'キャンセルすると元に戻ります。' },
  },
  files: {
    count_other: '{{count, number}}個のファイル',
    rowCount_other: '{{count, number}}行',
    skipped: '{{fileName}} は対象外',
    chooseAnother: '別のファイルを選ぶ',
  },
  races: {
    title: '重賞は何Rでしたか？',
    message: 'レース番号が未登録の重賞です。該当するレースを選んでください。',
    none: '該当なし',
    answer: '重賞のレース番号',
    confirmedCount: '{{questionCount, number}}レース中{{confirmedCount, number}}レースを指定',
  },
  results: {
    title: '記録済みの馬券ですか？',
    message_other:
      '結果だけが異なる記録済みの馬券が{{count, number}}件あります。同じ馬券なら、二重に数えず結果を反映します。',
    same: '同じ馬券',
    new: '別の馬券',
    answer: '記録済みの馬券',
    deleted: '{{amount}}が全額返還のため削除',
  },
  groups: {
    valid: {
      label: '有効',
      heading_other: '{{count, number}}件の馬券を追加します',
    },
    duplicate: {
      label: '重複',
      heading_other: '{{count, number}}件はすでに記録されています',
    },
    invalid: {
      label: 'エラー',
      heading_other: 'エラーの{{count, number}}行はスキップします',
    },
    result: {
      label: '結果反映',
      heading_other: '{{count, number}}件は記録済みの馬券にまとめます',
    },
    refunded: {
      label: '返還',
      heading_other: '全額返還の{{count, number}}件はスキップします',
    },
  },
  showAll: '{{rowCount, number}}件をすべて表示',
  rowNumber: '{{rowNumber}}行目',
  refund: '返還 {{amount}}',
  summary: {
    title: '追加される内容',
    nothing: '新しい馬券はありません',
    masterRaceBets_other: '重賞の馬券が{{count, number}}件。',
    customRaceBets_other: 'その他のレースの馬券が{{count, number}}件。',
    newRaces_other: '{{count, number}}レースを新規登録。',
    completedRaces_other: '{{count, number}}レースの情報を補完。',
    updatedBets_other: '記録済みの{{count, number}}件に結果を反映。',
    deletedBets_other: '全額返還の{{count, number}}件を削除。',
    duplicates_other: '重複{{count, number}}件はスキップ。',
    sentenceSeparator: '',
  },
  confirm: {
    import_other: '{{count, number}}件を取り込む',
    update_other: '{{count, number}}件を更新する',
  },
  done: {
    import_other: '{{count, number}}件を取り込みました',
    update_other: '{{count, number}}件を更新しました',
    message: '収支とグラフに反映しました。',
    viewBets: '馬券を見る',
  },
  failed: {
    title: '取り込めませんでした',
    message: '記録は変更されていません。\n端末の空き容量をご確認ください。',
  },
  columns: {
    date: '日付',
    course: '競馬場',
    raceName: 'レース名',
    raceNumber: 'レース番号',
    surface: '芝・ダート',
    distance: '距離',
    grade: 'グレード',
    betType: '式別',
    selection: '馬／組番',
    stake: '購入金額',
    payout: '払戻金',
    refund: '返還金額',
    payoutOrRefund: '払戻／返還金額',
    outcome: '的中／返還',
    dividend: '払戻単価',
    note: 'メモ',
  },
  columnSeparator: '、',
  rowErrors: {
    required: '{{column}}が空欄です',
    notANumber: '{{column}}「{{value}}」は数値ではありません',
    tooSmall: '{{column}}「{{value}}」は{{min, number}}未満です',
    tooLarge: '{{column}}「{{value}}」は上限の{{max, number}}を超えています',
    notAMultiple: '{{column}}「{{value}}」は{{step}}円単位ではありません',
    tooLong: '{{column}}「{{value}}」は{{maxLength}}文字を超えています',
    notADate: '日付「{{value}}」は正しい年月日ではありません',
    ambiguousDate:
      '日付「{{value}}」は年月日の順序を判別できません。2025/12/28の形式にしてください',
    futureDate: '「{{value}}」は未来の日付です',
    unknownCourse: '「{{value}}」という競馬場は見つかりません',
    unknownBetType: '式別「{{value}}」には対応していません',
    notARaceNumber: 'レース番号「{{value}}」は1〜12ではありません',
    unclearRefund: '{{column}}「{{value}}」が購入金額や結果と合いません',
    extraCells: '「{{value}}」が隣の列にはみ出しています。引用符（"）で囲んでください',
  },
  refusals: {
    title_other: '読み取れませんでした',
    seeBelow: '理由は次のとおりです。',
    tooLarge: '上限の{{maxSizeMb}}MBを超えています。年ごとなどに分割してください。',
    tooManyRows: '上限の{{maxRowCount, number}}行を超えています。年ごとなどに分割してください。',
    unreadable: 'ファイルを開けませんでした。端末に保存してから選び直してください。',
    workbook: 'Excelブックまたは圧縮ファイルです。開いて「CSV UTF-8」形式で保存し直してください。',
    unknownEncoding:
      'UTF-8、UTF-16、Shift_JISのテキストではありません。表計算ソフトで「CSV UTF-8」形式で保存し直してください。',
    empty: '馬券のデータがありません。保存したシートを確認してください。',
    noHeader:
      '見出し行が見つかりません。先頭に「日付、競馬場、レース名、式別、購入金額、払戻金」の見出しを追加してください。',
    missingColumns: '「{{columns}}」の列がありません。列を追加するか、見出しを変更してください。',
    repeatedColumn: '「{{columns}}」にあたる列が複数あります。1つだけ残してください。',
    secondHeader:
      '{{rowNumber}}行目から列の異なる表が始まっています。表ごとにファイルを分けてください。',
    unclosedQuote: '{{rowNumber}}行目の引用符（"）が正しく閉じられていません。修正してください。',
  },
};
