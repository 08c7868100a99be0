export const aboutImporting = {
  title: 'About importing',
  summary: 'Where to get a file, and undoing an import',
  chooseFiles: 'Choose files',
  guides: {
    jra: {
      title: 'From JRA',
      summary: 'One file a race day, kept for 60 days',
      step1: 'Sign in to Club JRA-Net in your browser, and open 投票内容照会, your bet history.',
      step2: 'Choose a race day and download its CSV file, named like 20270110_tohyo.csv.',
      step3: 'Choose the files here, as many days at once as you like.',
      tip: 'Bets that you logged get their horses and results, and count once. Paper tickets are not in JRA’s file, so log those yourself.',
    },
    spreadsheet: {
      title: 'From a spreadsheet',
      summary: 'Any columns that give dates and amounts',
      step1: 'Give each bet a row with a date, a stake, and a payout or a profit.',
      step2: 'Course, race, bet type, horses and notes are optional, and fill more of your charts.',
      step3: 'Save the sheet as a CSV file, and choose it here.',
      tip: 'The columns can have any names and order. Hanasa asks about those that it does not know, and remembers your answers.',
    },
    oldPhone: {
      title: 'From your old phone',
      summary: 'An export restores every bet',
      step1: 'On the old phone, open Settings and tap Export CSV.',
      step2: 'Send the file to this phone, or save it to a cloud drive.',
      step3: 'Choose it here. Bets that this phone already has are skipped.',
      tip: 'Your bets are kept only on your phone. A passkey signs you in, but does not bring them along.',
    },
  },
  lastImport: {
    title: 'Last import',
    counts: '{{addedCount, number}} added, {{updatedCount, number}} updated',
    question: 'Undo this import?',
    effect: 'Your bets and races go back to how they were before it.',
    confirm: 'Undo import',
    limit: 'You can undo it until you close Hanasa, or change a bet or a race.',
  },
} as const;
