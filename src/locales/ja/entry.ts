import type { entry as english } from '@/locales/en/entry';
import type { Translation } from '@/locales/translation';

export const entry: Translation<typeof english> = {
  step: '{{step}} / 2',
  race: {
    conditions: '{{surface}}{{distance}}',
    noDistance: '距離未入力',
    addedByUser: '手入力',
    loggedBetCount_other: '馬券{{count, number}}件',
  },
  chooseRace: {
    title: 'レースを選択',
    date: '開催日',
    today: '今日',
    notListedHint: '平場・特別戦など',
    latestRaceDay: '直近の開催日 {{date}}へ',
    noRaces: {
      title: 'この日の重賞はありません',
      message: '重賞以外は下から入力できます。',
    },
    outOfRange: {
      title: '収録期間外の日付です',
      message: '重賞の収録は{{firstYear}}〜{{lastYear}}年です。下から入力できます。',
    },
  },
  raceForm: {
    addTitle: 'その他のレース',
    editTitle: 'レースを編集',
    editHint: 'このレースの全馬券に反映',
    save: 'レースを保存',
    course: '競馬場',
    all: 'その他',
    allCourses: 'すべての競馬場',
    organisers: { central: '中央競馬', local: '地方競馬' },
    name: 'レース名',
    namePlaceholder: '名前を入力、または番号を選択',
    overseasHint: '現地の競馬場名を含めて入力',
    number: 'レース番号',
    surface: 'コース',
    distance: '距離',
    distanceUnit: '単位：m',
    distancePlaceholder: '入力または下から選択',
    commonDistances: '主な距離',
    grade: 'グレード（任意）',
    noGrade: 'なし',
    alreadyListed: 'このレースは登録済みです',
    willMerge: '馬券はこのレースに移動します',
  },
  betForm: {
    changeRace: '変更',
  },
  discard: {
    title: '入力内容を破棄しますか？',
    message: '入力した内容はまだ保存されていません。',
    confirm: '破棄する',
    cancel: '入力を続ける',
  },
  errors: {
    amount: {
      required: '金額を入力してください',
      notANumber: '整数で入力してください',
      tooSmall: '{{min}}以上で入力してください',
      tooLarge: '{{max}}以下で入力してください',
      notAMultiple: '{{step}}円単位で入力してください',
    },
    tooLong: '{{max}}文字以内で入力してください',
    nameRequired: 'レース名か番号を入力してください',
    surfaceRequired: '芝かダートを選んでください',
    distanceRange: '{{min}}〜{{max}}で入力してください',
    saveFailed: '保存できませんでした。入力内容は残っています。空き容量を確認してください。',
  },
};
