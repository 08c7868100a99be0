import type { budget as english } from '@/locales/en/budget';
import type { Translation } from '@/locales/translation';

export const budget: Translation<typeof english> = {
  title: '月の予算',
  notSet: '未設定',
  perMonth: '毎月{{limit}}',
  limitOfMonth: '{{month}}の予算 {{limit}}',
  left: '残り{{amount}}',
  exceeded: '{{amount}}超過',
  fieldLabel: '1か月の購入金額',
  thisMonth: '今月の購入金額',
  lastMonth: '先月',
  presets: 'よく使う金額',
  explanation:
    'ホームと馬券の入力画面に残りを表示します。払戻金で予算は増えません。予算を超えても記録はできます。',
  remove: '予算を解除',
};
