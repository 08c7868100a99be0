import IconCircleX from '@tabler/icons-react-native/IconCircleX';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import type { BetFormInput } from '@/domain/formSchemas';
import { formatInteger } from '@/domain/numberFormat';
import { parseYen, STAKE_LIMITS } from '@/domain/validation';

import { BetAmountField } from './BetAmountField';

const INCREMENTS_YEN = [100, 500, 1000, 10_000];

export function StakeField() {
  const { t } = useTranslation();
  const { setValue } = useFormContext<BetFormInput>();
  const { isSubmitted } = useFormState();
  const stakeText = useWatch<BetFormInput, 'stakeYen'>({ name: 'stakeYen' });

  function setStakeText(text: string) {
    setValue('stakeYen', text, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  return (
    <BetAmountField
      name="stakeYen"
      label={t('common.figures.stake')}
      limits={STAKE_LIMITS}
      trailing={
        stakeText !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              variant="plain"
              icon={IconCircleX}
              label={t('betForm.clearStake')}
              onPress={() => setStakeText('')}
            />
          </View>
        )
      }
      shortcuts={
        <View style={styles.shortcuts}>
          {INCREMENTS_YEN.map((incrementYen) => (
            <Chip
              key={incrementYen}
              label={`+${formatInteger(incrementYen)}`}
              onPress={() => setStakeText(formatInteger((parseYen(stakeText) ?? 0) + incrementYen))}
              style={styles.shortcut}
            />
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.gap },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  shortcut: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
