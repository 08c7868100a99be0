import type { filter as english } from '@/locales/en/filter';
import type { Translation } from '@/locales/translation';

export const filter: Translation<typeof english> = {
  title: '絞り込み',
  titleWithCount: '絞り込み、{{count, number}}件の条件を適用中',
  remove: '絞り込みを解除：{{label}}',
  clear: '絞り込みを解除',
  allBetTypes: 'すべての式別',
  fields: {
    betType: '式別',
    result: '結果',
    organiser: '中央・地方',
    surface: '芝・ダート',
    raceClass: 'クラス',
    courseId: '競馬場',
  },
  any: 'すべて',
  previous: { month: '前の月', year: '前の年' },
  next: { month: '次の月', year: '次の年' },
};
