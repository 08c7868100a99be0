import { use, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormScrollContext } from '@/components/ui/FormScrollContext';
import { joinDetails } from '@/components/ui/joinDetails';
import { Notice } from '@/components/ui/Notice';
import { type Bet, getGrossStake } from '@/domain/bet';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** Confirms "Save and add another" at the top of the form, and scrolls there. */
export function SavedBetNotice({ savedBet }: { savedBet: Bet }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const scrollToField = use(FormScrollContext);
  const viewRef = useRef<View>(null);
  const betText = joinDetails([
    t(`common.betTypes.${savedBet.betType}`),
    formatYen(getGrossStake(savedBet)),
  ]);

  return (
    <View ref={viewRef} onLayout={() => viewRef.current && scrollToField?.(viewRef.current)}>
      <Notice tone="success" message={t('betForm.savedBet', { bet: betText })} />
    </View>
  );
}
