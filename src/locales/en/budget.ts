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
    'Home and the bet form show what is left of it. Payouts do not add to it, and it never stops you from saving a bet.',
  remove: 'Remove budget',
} as const;
