import { BudgetLine } from '@/components/budget/BudgetLine';
import type { Bet } from '@/domain/bet';
import type { IsoDate } from '@/domain/dates';

import { useNetStake } from './useNetStake';

interface FormBudgetLineProps {
  date: IsoDate;
  editedBet: Bet | undefined;
  /** True while Save would add nothing, so that the stake in the form is not counted twice. */
  isFinished: boolean;
}

export function FormBudgetLine({ date, editedBet, isFinished }: FormBudgetLineProps) {
  const netStakeYen = useNetStake() ?? 0;

  return (
    <BudgetLine draft={{ date, stakeYen: isFinished ? 0 : netStakeYen }} editedBet={editedBet} />
  );
}
