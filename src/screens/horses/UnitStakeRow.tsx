import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountInput } from '@/components/AmountInput';
import { AppText } from '@/components/ui/AppText';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { colors, spacing } from '@/constants/theme';
import { formatInteger } from '@/domain/numberFormat';
import { stepUnitStake } from '@/domain/selection/unitStake';
import { parseYen } from '@/domain/validation';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';

import type { HorsesEditor } from './useHorsesEditor';

/** The stake of each combination, typed or changed in steps of ¥100. */
export function UnitStakeRow({ editor }: { editor: HorsesEditor }) {
  const { t } = useTranslation();
  const { unitStakeText, setUnitStakeText, unitStakeLimits } = editor;
  const unitStakeYen = parseYen(unitStakeText) ?? 0;
  const isNarrow = useIsNarrowWindow();
  const label = t('horses.unitStake');

  function changeStake(direction: 1 | -1) {
    setUnitStakeText(formatInteger(stepUnitStake(unitStakeYen, direction, unitStakeLimits)));
  }

  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.label}>
        {isNarrow ? t('horses.shortUnitStake') : label}
      </AppText>
      <IconButton
        icon={IconMinus}
        label={t('horses.decreaseUnitStake')}
        isDisabled={unitStakeYen <= unitStakeLimits.min}
        onPress={() => changeStake(-1)}
      />
      <FieldFrame isCompact isInvalid={!editor.unitStake.isValid} style={styles.amount}>
        <AppText aria-hidden variant="heading" color={colors.secondaryText}>
          ¥
        </AppText>
        <AmountInput
          aria-label={label}
          variant="figure"
          value={unitStakeText}
          onChangeText={setUnitStakeText}
          isReplacedByTyping={editor.isUnitStakeDefault}
        />
      </FieldFrame>
      <IconButton
        icon={IconPlus}
        label={t('horses.increaseUnitStake')}
        isDisabled={unitStakeYen >= unitStakeLimits.max}
        onPress={() => changeStake(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
  amount: { gap: 2, width: 94, paddingLeft: spacing.sm, paddingRight: 2 },
});
