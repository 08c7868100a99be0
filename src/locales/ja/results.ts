import type { results as english } from '@/locales/en/results';
import type { Translation } from '@/locales/translation';

export const results: Translation<typeof english> = {
  title: '結果を入力',
  summary_other: '結果待ち{{count, number}}件 · {{stake}}',
  latestOnly:
    '直近の{{count, number}}件を表示しています。確定すると、それより前の馬券が表示されます。',
  today: '今日',
  payoutLabel: '払戻金：{{race}}、{{betType}}',
  payoutPlaceholder: '払戻金',
  ticketHint: '馬券を開いて、返還の入力や修正ができます',
  hint: '払戻金が空欄の馬券は不的中になります。\n返還は馬券をタップして入力します。',
  settleRace: '収支 {{profit}} で確定',
  allLost: 'すべて不的中',
  settleAll_other: '{{count, number}}件を {{profit}} で確定',
  settleUnchecked: { race: '確定する', all: 'すべて確定する' },
  settled_other: '{{count, number}}件を確定（{{profit}}）',
  settleFailed: '確定できませんでした。入力内容は残っています。空き容量を確認してください。',
  undoFailed: '元に戻せませんでした。空き容量を確認して再試行してください。',
  nothingPending: {
    title: '結果待ちはありません',
    message: '当日に記録した馬券の結果を\nここで入力できます。',
  },
};
