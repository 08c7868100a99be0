export const budget = {
  title: 'Monthly budget',
  notSet: 'Not set',
  perMonth: '{{limit}} a month',
  limitOfMonth: '{{month}} budget {{limit}}',
  left: '{{amount}} left',
  exceeded: '{{amount}} over',
  fieldLabel: 'Stakes a month',
  thisMonth: 'Staked this month',
  lastMonth: 'Last month',
  presets: 'Common budgets',
  explanation:
    'Home and the bet form show how much of the budget is left. Payouts do not add to it. You can still log bets once it is spent.',
  remove: 'Remove budget',
} as const;
