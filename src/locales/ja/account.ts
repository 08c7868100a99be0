import type { account as english } from '@/locales/en/account';
import type { Translation } from '@/locales/translation';

export const account: Translation<typeof english> = {
  opening: '記録を読み込んでいます',
  signIn: {
    headline: '勝ちパターンが見える',
    description: '馬券の収支を資産のように管理。\n記録はこの端末に保存されます。',
    login: 'パスキーでログイン',
    registration: 'アカウントを作成',
    resumeWipe: '削除を再開',
    failures: {
      cancelled: '認証を中止しました。',
      noCredentials: 'パスキーがありません。初めての方はアカウントを作成してください。',
      unknownCredential: 'このパスキーのアカウントは存在しません。',
      unsupported: 'この端末ではパスキーを使えません。OSの更新や画面ロックの設定をご確認ください。',
      failed: 'パスキーで認証できませんでした。',
      offline: 'オフラインです。通信環境をご確認ください。',
      timeout: 'サーバーから応答がありません。',
      unavailable: 'サーバーに接続できませんでした。',
    },
    notices: {
      sessionExpired: 'ログインの有効期限が切れました。記録を開くには再度ログインしてください。',
      accountDeleted: 'アカウントと記録を削除しました',
      wipeFailed: 'アカウントは削除済みですが、端末に記録が残っています。',
      deletionUnauthorized:
        'ログインの有効期限が切れていたため、削除されていません。ログインしてやり直してください。',
    },
  },
  existingRecords: {
    title: 'この端末には記録があります',
    message:
      '保存されている記録は、以前この端末で使ったパスキーでのみ開けます。新しいアカウントには引き継がれませんが、消えることもありません。',
    login: '以前のパスキーを使う',
    registration: '新しいアカウントを作成',
  },
  settings: {
    sections: { records: 'データ管理', about: 'アプリについて', account: 'アカウント' },
    exportCsv: 'CSVを書き出す',
    lastExport: '前回：{{date}}',
    neverExported: '書き出し履歴なし',
    exporting: '作成中… {{percent}}%',
    importCsv: 'CSVを取り込む',
    importSources: 'Hanasa・表計算・JRAに対応',
    masterData: 'レースデータ',
    coverage: {
      central: '中央の重賞 {{firstYear}}〜{{lastYear}}',
      local: '地方のダート重賞 {{firstYear}}〜{{lastYear}}',
      cards: '中央の全レース {{firstYear}}〜{{lastYear}}',
      fixtures: '中央の開催日程 {{year}}',
    },
    appVersion: 'Hanasa {{version}}',
  },
  signOut: {
    action: 'ログアウト',
    summary: '記録はこの端末に残ります',
    title: 'ログアウトしますか？',
    message:
      '記録はロックされた状態でこの端末に残ります。再び開くには、パスキーとインターネット接続が必要です。',
  },
  privacy: {
    title: 'プライバシー',
    summary: '馬券は収集しません',
    introduction:
      'Hanasaには広告もトラッキングもありません。どの情報がどこに保存されるかをご案内します。',
    topics: {
      phone: {
        title: 'この端末',
        text: '馬券、メモ、手入力したレースを、アカウントごとに分けて保存します。ログアウトするとロックされ、アプリを削除すると消去されます。',
      },
      backups: {
        title: '端末のバックアップ',
        text: 'iCloud、Google、パソコンに端末をバックアップしている場合、記録もその中に含まれます。運営者が見ることはできません。パスキーだけでは記録を引き継げないため、機種変更の際はバックアップから復元するか、CSVを取り込んでください。',
      },
      server: {
        title: 'ログイン用サーバー',
        text: 'ランダムなアカウントID、作成日時、パスキーの公開鍵、ログイン状態を保存します。氏名、メールアドレス、馬券は保存しません。IPアドレスはログに残さず、連続アクセスの制限のため、短い符号に変換して一時的に保持します。顔や指紋の情報が端末の外に出ることはありません。',
      },
      crashReports: {
        title: 'クラッシュレポート',
        text: '予期しないエラーが起きると、エラーの種類と発生箇所、アプリとOSのバージョン、開いた画面の名前をSentryに送信します。金額、メモ、レース名は含まれません。',
      },
      csvFiles: {
        title: 'CSVファイル',
        text: '書き出したファイルは暗号化されず、選んだ共有先にのみ渡されます。アプリ内の一時ファイルは、起動時とログアウト時に削除します。',
      },
      deletion: {
        title: 'アカウント削除時',
        text: 'サーバー上のアカウントと、この端末の記録を消去します。書き出したファイル、過去のバックアップ、端末に保存されたパスキーは、ご自身で削除するまで残ります。',
      },
    },
  },
  deletion: {
    title: 'アカウント削除',
    summary: 'アカウントと全記録を消去',
    warningTitle: '元に戻せません',
    warning:
      'アカウントと馬券の記録をすべて消去します。パスキーは使えなくなり、運営者も記録を復元できません。',
    exportFirst_other: '{{count, number}}件を書き出す',
    exportFirstWithoutCount: '先に記録を書き出す',
    confirmationLabel: '確認のため「{{word}}」と入力',
    wrongCase: '大文字で入力してください',
    submit: 'アカウントを削除する',
    deleting: '削除しています…',
    failures: {
      offline: 'オフラインのため削除できません。記録は端末に残っています。',
      timeout: 'サーバーから応答がありません。記録は端末に残っています。',
      unavailable: '削除の完了を確認できませんでした。記録は端末に残っています。',
      wipeFailed: '記録を消去できませんでした。',
    },
  },
  orphanedRecords: {
    title: '残っている記録',
    heading: '削除済みアカウント',
    message: '記録を書き出すと、新しいアカウントに取り込めます。消去すると元に戻せません。',
    empty: '馬券の記録はありません。',
    confirmationLabel: '消去するには「{{word}}」と入力',
    submit: '記録を消去する',
  },
  databaseFailures: {
    unreadable: {
      title: '記録を開けませんでした',
      message:
        'データは変更されていません。端末の空き容量を確認して再試行してください。解決しない場合は、新しいアカウントに前回のCSVを取り込んでください。',
    },
    newerSchema: {
      title: 'アプリの更新が必要です',
      message:
        'この記録は新しいバージョンのHanasaで保存されています。アプリを更新すると、そのまま開けます。',
    },
  },
  unexpectedError: {
    title: 'エラーが発生しました',
    message: '保存済みの記録は残っています。\nもう一度お試しください。',
  },
};
