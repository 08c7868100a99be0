import type { bets as english } from '@/locales/en/bets';
import type { Translation } from '@/locales/translation';

export const bets: Translation<typeof english> = {
  home: {
    currency: '円',
    add: '記録する',
    import: '取り込む',
    export: '書き出す',
    latestBets: '最近の馬券',
    seeAll: 'すべて見る',
  },
  rowLabel: '{{race}}、{{date}}、{{betType}}、購入金額{{stake}}、払戻金{{payout}}、収支{{profit}}',
  dayTotal: 'この日の収支 {{profit}}',
  filters: { allBetTypes: '全式別', remove: '絞り込みを解除：{{label}}' },
  search: { open: '検索', close: '検索を閉じる', placeholder: 'レース名・メモで検索' },
  noBets: {
    title: 'まだ記録がありません',
    message: '最初の馬券を記録しましょう。\nCSVからの取り込みもできます。',
    import: 'CSVを取り込む',
  },
  emptyPeriod: {
    title: 'この期間の記録なし',
    message: '期間を広げると、\nほかの馬券が表示されます。',
    showAllTime: '全期間を表示',
  },
  noMatch: {
    title: '該当する馬券なし',
    message: 'キーワードや式別、期間を\n変えてみてください。',
    clearFilters: '絞り込みを解除',
  },
};
