import type { home as english } from '@/locales/en/home';
import type { Translation } from '@/locales/translation';

export const home: Translation<typeof english> = {
  currency: '円',
  actions: { add: '記録する', import: '取り込む', export: '書き出す' },
  latestBets: '最近の馬券',
  seeAll: 'すべて見る',
  today: '今日',
  pending: {
    title_other: '結果待ちが{{count, number}}件',
    message: '{{stake}}・払戻0円で集計',
  },
  backup: {
    title: '記録をバックアップ',
    message: '保存先はこの端末だけです。\nパスキーでは移せません。',
    export: '今すぐ書き出す',
    dismiss: 'あとで',
  },
  betRow: {
    label: '{{race}}、{{date}}、{{betType}}、購入金額{{stake}}、払戻金{{payout}}、収支{{profit}}',
    refund: '返還 {{refund}}',
    separator: '、',
  },
};
