import IconCheck from '@tabler/icons-react-native/IconCheck';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Bet } from '@/domain/bet';
import { formatProfit } from '@/domain/numberFormat';
import { draftSettlements, type PayoutTexts } from '@/domain/settlement';

interface SettleButtonProps {
  scope: 'race' | 'all';
  bets: Bet[];
  onSettle: (bets: Bet[]) => void;
}

/** Settles bets. Its label states their profit with the payouts that are typed so far. */
export function SettleButton({ scope, bets, onSettle }: SettleButtonProps) {
  const { t } = useTranslation();
  const draft = draftSettlements(bets, useWatch<PayoutTexts>());
  const isAllLost = draft?.payoutYen === 0;
  const isOneRace = new Set(bets.map((bet) => bet.race.id)).size === 1;
  const isHighlighted = isOneRace && !isAllLost;

  function getLabel(): string {
    if (!draft) {
      return t(`results.settleUnchecked.${scope}`);
    }
    const profit = formatProfit(draft.profitYen);
    if (scope === 'all') {
      return t('results.settleAll', { count: bets.length, profit });
    }
    return isAllLost ? t('results.allLost') : t('results.settleRace', { profit });
  }

  return (
    <Button
      size={scope === 'all' ? 'regular' : 'compact'}
      variant={isHighlighted ? 'primary' : 'secondary'}
      icon={isHighlighted ? IconCheck : undefined}
      label={getLabel()}
      onPress={() => onSettle(bets)}
    />
  );
}
