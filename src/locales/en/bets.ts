export const bets = {
  dayTotal: 'Day total {{profit}}',
  calendar: {
    title: 'Calendar',
    days: 'Days',
    day: '{{date}}, {{bets}}, profit {{profit}}',
    noBets: 'No bets on this day',
    noMatch: 'No matching bets on this day',
    addBet: 'Add a bet on this day',
  },
  search: { open: 'Search', close: 'Close search', placeholder: 'Race, horses or note' },
  noBets: {
    title: 'No bets yet',
    message: 'Log your first ticket, or bring in your history from a CSV file.',
    import: 'Import CSV',
  },
  emptyPeriod: {
    title: 'No bets in this period',
    message: 'Choose a longer period to see your other bets.',
    showAllTime: 'Show all time',
  },
  noMatch: {
    title: 'No matching bets',
    filterMessage: 'Remove a filter, or choose a longer period.',
    searchMessage: 'Try a race, a course or horses:\nArima Kinen, Oi 12R, G1, 3-7',
    drillDownMessage: 'These bets were changed or deleted.',
    goBack: 'Back to the analysis',
  },
} as const;
