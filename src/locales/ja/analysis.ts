import type { analysis as english } from '@/locales/en/analysis';
import type { Translation } from '@/locales/translation';

export const analysis: Translation<typeof english> = {
  views: {
    profit: '収支',
    betTypes: '式別',
    efficiency: '金額別',
    courses: '競馬場',
    heatmap: 'ヒートマップ',
  },
  empty: {
    title: 'データが足りません',
    message: 'この期間の馬券はありません。',
    noMatch: 'この期間には、\n条件に合う馬券がありません。',
    refunded: '返還された馬券は\n集計に含まれません。',
  },
  pending_other: '結果待ち{{count, number}}件（{{stake}}）を払戻0円で集計',
  pager: {
    position: '全{{total}}場中 {{first}}〜{{last}}',
    previous: '前の競馬場',
    next: '次の競馬場',
  },
  showBets: '{{title}}の馬券{{bets}}を表示',
  cappedRate: '▲ {{maxRate, number}}%超',
  table: {
    figures: '収支・回収率',
    hitRate: '的中率{{hitRate}}',
    rowLabel:
      '{{title}}、収支{{profit}}、{{bets}}、購入金額{{stake}}、的中率{{hitRate}}、回収率{{returnRate}}',
    showMore: 'もっと見る',
  },
  comparison: {
    qualifier: '馬券{{minBetCount}}件以上の{{subject}}で比較',
    tooFewBets: {
      title: 'まだ比較できません',
      message: '馬券が{{minBetCount}}件以上ある{{subject}}が\n2つ必要です。',
    },
    equal: {
      profit: {
        title: '収支に差はありません',
        message: '馬券{{minBetCount}}件以上の{{subject}}は、収支がどれも{{profit}}円です。',
      },
      returnRate: {
        title: '回収率に差はありません',
        message: '馬券{{minBetCount}}件以上の{{subject}}は、回収率がどれも{{returnRate}}です。',
      },
    },
  },
  profit: {
    title: '累計収支',
    periodDetails: '{{period}} · 回収率{{returnRate}}',
    dayDetails: '{{date}} · 当日 {{profit}}',
    summary: '累計収支の折れ線グラフ。{{dates}}の{{bets}}で、最終収支は{{profit}}円です。',
    bestDay: { gain: '一番勝った日', even: '一番良かった日', loss: '負けが一番少ない日' },
    worstDay: { gain: '勝ちが一番少ない日', even: '一番悪かった日', loss: '一番負けた日' },
    maxDrawdown: '最大下落幅',
    yearTable: '年別成績',
    table: '月別成績',
    orders: { newest: '新しい順', best: '収支順' },
    changeOrder: '並び順を変更：{{order}}',
    previous: {
      sameDates: { month: '前月同期', year: '前年同期' },
      gain: '{{previousPeriod}}より{{amount}}改善',
      even: '{{previousPeriod}}と同じ収支',
      loss: '{{previousPeriod}}より{{amount}}悪化',
      rates: '回収率 {{previousRate}}（{{previousBets}}）→ {{returnRate}}',
      tooFewBets:
        '比較には各{{minBetCount}}件以上が必要です。この期間は{{bets}}、{{previousPeriod}}は{{previousBets}}です。',
    },
    insight: {
      noWin: 'プラスの馬券はありません',
      onlyBet: '唯一の馬券がプラスでした',
      noProfit: '最大の的中で{{amount}}のプラス',
      allOfProfit: '1件の的中でプラス収支に',
      partOfProfit: '利益の{{share}}は1件の的中から',
      result: '{{bets}}で回収率は{{returnRate}}です。',
      withoutWin:
        '最大の的中を除いた{{bets}}の回収率は{{returnRate}}です（全体は{{overallRate}}）。',
    },
  },
  betTypes: {
    details: '的中率{{hitRate}} · {{profit}}',
    summary_other: '{{count}}種類の式別の回収率と的中率を示すレーダーチャート。',
    returnRateScale: '回収率 0〜{{maxRate}}%',
    hitRateScale: '的中率 0〜{{maxRate}}%',
    table: '式別成績',
    jraRate: 'JRA {{jraRate}}',
    jraNote: '※「JRA」はJRAの払戻率（地方競馬は異なります）',
    insight: {
      loss: '{{betType}}で{{amount}}のマイナス',
      gain: '{{betType}}で{{amount}}のプラス',
      even: '{{betType}}の収支は±0',
      result: '{{bets}}で回収率は{{returnRate}}でした。',
      resultWithJraRate: '{{bets}}で回収率は{{returnRate}}でした。\nJRAの払戻率は{{jraRate}}です。',
    },
  },
  efficiency: {
    sharedDot: '{{position, number}}/{{total, number}} · 再タップで次へ',
    amounts: '{{stake}} → {{payout}}',
    wholeDays_other: 'レース指定なし{{count, number}}日分は1日1レースで集計',
    summary: '{{races}}の購入金額と回収率を示す散布図。',
    axis: { linear: '1レースの購入金額（円）', log: '1レースの購入金額（円・対数目盛）' },
    table: '1レースの購入金額別成績',
    rangeBelow: '{{limit}}未満',
    range: '{{min}}〜{{max}}',
    rangeFrom: '{{min}}以上',
    scope: '1レース{{range}}',
    insight: {
      subject: '購入金額帯',
      smaller: '少額のほうが高回収率',
      larger: '高額のほうが高回収率',
      side: '{{range}}：{{returnRate}}（{{bets}}）',
    },
  },
  courses: {
    details: '購入{{stake}} · {{profit}}',
    summary_other: '{{count}}か所の競馬場の回収率と購入金額を示すバブルチャート。',
    caption: 'バブルの面積は購入金額',
    table: '競馬場別成績',
    insight: {
      subject: '競馬場',
      best: {
        gain: '一番勝っているのは{{course}}',
        even: '{{course}}の収支は±0',
        loss: '負けが一番少ないのは{{course}}',
      },
      worst: {
        gain: '勝ちが一番少ないのは{{course}}',
        even: '{{course}}の収支は±0',
        loss: '一番負けているのは{{course}}',
      },
      result: '{{bets}} · 回収率{{returnRate}} · {{profit}}',
      allOfProfit: '{{bets}}で{{profit}}円。ただし最大の的中を除くと回収率{{remainingRate}}です。',
      partOfProfit: '{{bets}}で{{profit}}円。最大の的中を除いても回収率{{remainingRate}}です。',
    },
  },
  heatmap: {
    cell: '{{course}}・{{distance}}',
    details: {
      returnRate: '的中率{{hitRate}} · {{profit}}',
      hitRate: '回収率{{returnRate}} · {{profit}}',
    },
    summary_other: '{{count}}か所の競馬場を短距離・中距離・長距離に分けたヒートマップ。',
    metric: '表示する指標',
    distanceRanges: { short: '〜1600m', medium: '1601〜2200m', long: '2201m〜' },
    narrowDistanceRanges: { short: '〜1600m', medium: '〜2200m', long: '2201m〜' },
    noBets: '購入なし',
    profitable: 'プラス収支',
    breakEven: '100%（収支±0）',
    noCells: '距離がわかる平地競走の\n馬券がありません。',
    noSurface: '芝・ダート不明',
    distanceTable: '距離別成績',
    surfaceTable: '芝・ダート・障害別成績',
    insight: {
      subject: '条件',
      best: 'ベスト：{{cell}}',
      worst: 'ワースト：{{cell}}',
      result: '{{bets}} · 回収率{{returnRate}} · {{profit}}',
    },
    exclusions: {
      missingDistance: {
        title_other: '距離未入力：{{count, number}}レース',
        message_other: '{{bets}}・収支{{profit}}円が未集計',
      },
      jump: {
        title: '障害レースの馬券：{{bets}}',
        message: '収支{{profit}}円（集計対象外）',
      },
      noSingleRace: {
        title: 'レース指定なし：{{bets}}',
        message: '収支{{profit}}円（集計対象外）',
      },
    },
  },
};
