import type { aboutImporting as english } from '@/locales/en/aboutImporting';
import type { Translation } from '@/locales/translation';

export const aboutImporting: Translation<typeof english> = {
  title: '取り込みガイド',
  summary: 'ファイルの用意・元に戻す',
  chooseFiles: 'ファイルを選ぶ',
  guides: {
    jra: {
      title: 'JRAから',
      summary: '開催日ごと、60日分',
      step1: 'ブラウザでClub JRA-Netにログインし、「投票内容照会」を開きます。',
      step2: '開催日を選び、CSVファイル（20270110_tohyo.csv など）をダウンロードします。',
      step3: 'ここでファイルを選びます。何日分でもまとめて選べます。',
      tip: '記録済みの馬券は二重に数えず、買い目と結果を反映します。紙の馬券はJRAのファイルに含まれないため、ご自身で記録してください。',
    },
    spreadsheet: {
      title: '表計算から',
      summary: '日付と金額の列があればOK',
      step1: '1行に1件ずつ、日付、購入金額、払戻金（または収支）を入力します。',
      step2: '競馬場、レース、式別、買い目、メモは任意です。あれば分析が詳しくなります。',
      step3: 'シートをCSV形式で保存し、ここで選びます。',
      tip: '列の名前や順番は自由です。判別できない列は取り込み時に指定でき、次回からは同じ設定で読み込みます。',
    },
    oldPhone: {
      title: '前の端末から',
      summary: '書き出したファイルで復元',
      step1: '前の端末で「設定」を開き、CSVを書き出します。',
      step2: 'ファイルをこの端末に送るか、クラウドに保存します。',
      step3: 'ここでファイルを選びます。この端末にある馬券はスキップされます。',
      tip: '馬券の記録は端末の中だけに保存されます。パスキーでログインしても、記録は引き継がれません。予算はファイルに含まれないため、設定し直してください。',
    },
  },
  lastImport: {
    title: '前回の取り込み',
    counts: {
      addedBets_other: '追加{{count, number}}件',
      changedBets_other: '更新{{count, number}}件',
      refunds_other: '返還{{count, number}}件',
      changedRaces_other: '{{count, number}}レースを更新',
    },
    question: '取り込みを元に戻しますか？',
    effect: '馬券とレースを取り込む前に戻します。',
    confirm: '取り込む前に戻す',
    limit: 'アプリの終了や記録の変更までは戻せます。',
  },
};
