import type { bets as english } from '@/locales/en/bets';
import type { Translation } from '@/locales/translation';

export const bets: Translation<typeof english> = {
  dayTotal: 'この日の収支 {{profit}}',
  calendar: {
    title: 'カレンダー',
    days: '日付',
    day: '{{date}}、{{bets}}、収支{{profit}}',
    noBets: 'この日の記録はありません',
    noMatch: 'この日に該当する馬券はありません',
    addBet: 'この日の馬券を記録',
  },
  search: { open: '検索', close: '検索を閉じる', placeholder: 'レース・買い目・メモ' },
  noBets: {
    title: 'まだ記録がありません',
    message: '最初の馬券を記録しましょう。\nCSVからも取り込めます。',
    import: 'CSVを取り込む',
  },
  emptyPeriod: {
    title: 'この期間の記録なし',
    message: '期間を広げると、\nほかの馬券が表示されます。',
    showAllTime: '全期間を表示',
  },
  noMatch: {
    title: '該当する馬券なし',
    filterMessage: '条件を減らすか、\n期間を広げてみてください。',
    searchMessage: '競馬場や買い目でも探せます。\n例：有馬、大井 12R、3-7',
    drillDownMessage: '馬券が変更または\n削除されました。',
    goBack: '分析に戻る',
  },
};
