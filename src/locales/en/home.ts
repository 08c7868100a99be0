export const home = {
  currency: 'yen',
  actions: { add: 'Add bet', import: 'Import', export: 'Export' },
  latestBets: 'Latest bets',
  seeAll: 'See all',
  today: 'Today',
  pending: {
    title_one: '{{count, number}} bet awaits its result',
    title_other: '{{count, number}} bets await results',
    message: '{{stake}}, counted as unpaid until settled',
  },
  backup: {
    title: 'Back up your bets',
    message: 'They are only on this phone. A passkey does not bring them to a new one.',
    export: 'Export now',
    dismiss: 'Later',
  },
  betRow: {
    label: '{{race}}, {{date}}, {{betType}}, stake {{stake}}, payout {{payout}}, profit {{profit}}',
    refund: '{{refund}} refunded',
    separator: ', ',
  },
} as const;
