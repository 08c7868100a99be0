export const account = {
  opening: 'Opening your records',
  signIn: {
    headline: 'Know where you win',
    description: 'Track your racing bets like a portfolio.\nYour records stay on this phone.',
    login: 'Continue with passkey',
    registration: 'Create account',
    resumeWipe: 'Finish',
    failures: {
      cancelled: 'Sign-in was cancelled.',
      noCredentials: 'No passkey found. New here? Create an account.',
      unknownCredential: 'This passkey has no account. Use another, or create one.',
      unsupported:
        'This phone cannot use passkeys. It needs a recent system, a screen lock and a password manager.',
      failed: 'The passkey could not be used.',
      offline: 'No internet connection.',
      timeout: 'The server did not answer.',
      unavailable: 'The server is unavailable.',
    },
    notices: {
      sessionExpired: 'Your session has expired. Sign in to unlock your records.',
      accountDeleted: 'Your account and records are deleted.',
      wipeFailed: 'Your account is deleted, but its records are not erased yet.',
      deletionUnauthorized:
        'Your session had ended, so nothing was deleted. Sign in to delete your account.',
    },
  },
  existingRecords: {
    title: 'This phone already has records',
    message:
      'They belong to the passkey that was used here before, and only that passkey opens them. A new account starts empty and leaves them untouched.',
    login: 'Use existing passkey',
    registration: 'Create a new account',
  },
  settings: {
    sections: { records: 'Your records', about: 'About', account: 'Account' },
    exportCsv: 'Export CSV',
    lastExport: 'Last export started {{date}}',
    neverExported: 'Not exported yet',
    exporting: 'Preparing the file… {{percent}}%',
    importCsv: 'Import CSV',
    importSources: 'From Hanasa, a spreadsheet or JRA',
    masterData: 'Master data version',
    coverage: {
      central: 'JRA graded races {{firstYear}}–{{lastYear}}',
      local: 'NAR dirt graded races {{firstYear}}–{{lastYear}}',
      cards: 'JRA race cards {{firstYear}}–{{lastYear}}',
      fixtures: 'JRA fixtures {{year}}',
    },
    appVersion: 'Hanasa {{version}}',
  },
  signOut: {
    action: 'Sign out',
    summary: 'Your records stay on this phone',
    title: 'Sign out?',
    message:
      'Your records stay on this phone, locked. To open them again you need your passkey and an internet connection.',
  },
  privacy: {
    title: 'Privacy',
    summary: 'We never receive your bets',
    introduction: 'Hanasa has no ads and no tracking. This is what is stored, and where.',
    topics: {
      phone: {
        title: 'On this phone',
        text: 'Your bets, notes and own races, kept apart for each account. Signing out locks them. Uninstalling Hanasa erases them.',
      },
      backups: {
        title: 'In your phone’s backups',
        text: 'If this phone backs up to iCloud, Google or a computer, your records are part of that backup. We cannot read it. A passkey alone does not bring them to a new phone: restore a backup or import an export.',
      },
      server: {
        title: 'On our sign-in server',
        text: 'A random account ID, when it was created, your passkey’s public key and your sessions. No name, email address or bets. It does not log your IP address, and keeps only a short code made from it, briefly, to limit repeated requests. Your face and fingerprint never leave this phone.',
      },
      crashReports: {
        title: 'In crash reports',
        text: 'After an unexpected error, Sentry receives its kind and position in our code, the app and system versions, and the names of the screens you opened. Never amounts, notes or race names.',
      },
      csvFiles: {
        title: 'In CSV files',
        text: 'An export is not encrypted and goes only where you send it. Temporary copies of exports and imports are removed when Hanasa starts and when you sign out.',
      },
      deletion: {
        title: 'When you delete your account',
        text: 'The account is removed from our server and its records from this phone. Your exports, your phone’s earlier backups and the passkey in your password manager stay until you remove them.',
      },
    },
  },
  deletion: {
    title: 'Delete account',
    summary: 'Erases your account and every bet',
    warningTitle: 'This cannot be undone',
    warning:
      'Your account and its bets will be erased, and your passkey will stop working. We keep no copy.',
    exportFirst_one: 'Export {{count, number}} bet first',
    exportFirst_other: 'Export {{count, number}} bets first',
    exportFirstWithoutCount: 'Export your bets first',
    confirmationLabel: 'Type {{word}} to confirm',
    wrongCase: 'Use capital letters',
    submit: 'Delete my account',
    deleting: 'Deleting…',
    failures: {
      offline: 'You are offline. Your records are still here.',
      timeout: 'The server did not answer. Your records are still here.',
      unavailable: 'Deletion was not confirmed. Your records are still here.',
      wipeFailed: 'The records could not be erased.',
    },
  },
  orphanedRecords: {
    title: 'Remaining records',
    heading: 'This account is deleted',
    message:
      'Its bets are still on this phone. Export them for a new account, or erase them for good.',
    empty: 'This account had no bets.',
    confirmationLabel: 'To erase them, type {{word}}',
    submit: 'Erase these records',
  },
  databaseFailures: {
    unreadable: {
      title: 'Could not open your records',
      message:
        'Nothing has been changed. Check this phone’s free storage and try again. If that does not help, import your last export into a new account.',
    },
    newerSchema: {
      title: 'Update Hanasa',
      message:
        'Your records were saved by a newer version of Hanasa. They are untouched, and will open once you update the app.',
    },
  },
  unexpectedError: {
    title: 'Something went wrong',
    message: 'Hanasa ran into an unexpected error. The bets you have saved are safe.',
  },
} as const;
