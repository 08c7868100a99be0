import type { Bet } from '@/domain/bet';
import { applyDraftStake, type DatedStake } from '@/domain/budget';
import { useBudget } from '@/hooks/budget/useBudget';

import { BudgetMeter } from './BudgetMeter';

interface BudgetLineProps {
  /** The date and net stake that are in the bet form. */
  draft: DatedStake;
  editedBet?: Bet;
}

/** This month's budget as it will be once the bet form is saved. It is empty without a budget. */
export function BudgetLine({ draft, editedBet }: BudgetLineProps) {
  const budget = useBudget().data;
  const replacedStake = editedBet && { date: editedBet.race.date, stakeYen: editedBet.stakeYen };

  return budget ? <BudgetMeter budget={applyDraftStake(budget, draft, replacedStake)} /> : null;
}
