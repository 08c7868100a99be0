export const bets = {
  home: {
    currency: 'yen',
    add: 'Add bet',
    import: 'Import',
    export: 'Export',
    latestBets: 'Latest bets',
    seeAll: 'See all',
  },
  rowLabel:
    '{{race}}, {{date}}, {{betType}}, stake {{stake}}, payout {{payout}}, profit {{profit}}',
  dayTotal: 'Day total {{profit}}',
  filters: { allBetTypes: 'All bet types', remove: 'Remove filter: {{label}}' },
  search: { open: 'Search', close: 'Close search', placeholder: 'Search races and notes' },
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
    message: 'Try another word or bet type, or a longer period.',
    clearFilters: 'Clear filters',
  },
} as const;
