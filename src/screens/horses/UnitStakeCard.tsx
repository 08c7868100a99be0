import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountInput } from '@/components/AmountInput';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { colors, sizes, spacing } from '@/constants/theme';
import { formatInteger } from '@/domain/numberFormat';
import type { TicketRules } from '@/domain/selection/selection';
import { stepUnitStake } from '@/domain/selection/unitStake';
import { parseYen } from '@/domain/validation';

import type { HorsesEditor } from './useHorsesEditor';

/** The stake of each combination, typed or changed in steps of ¥100. */
export function UnitStakeCard({ editor, rules }: { editor: HorsesEditor; rules: TicketRules }) {
  const { t } = useTranslation();
  const { draft, unitStakeText, setUnitStakeText, unitStakeLimits } = editor;
  const unitStakeYen = parseYen(unitStakeText) ?? 0;
  const label = t('horses.unitStake');
  const [firstGroup = [], secondGroup = []] = draft.groups;
  const hasSameBracketPair =
    rules.usesBrackets && firstGroup.some((number) => secondGroup.includes(number));

  function changeStake(direction: 1 | -1) {
    setUnitStakeText(formatInteger(stepUnitStake(unitStakeYen, direction, unitStakeLimits)));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <IconButton
          icon={IconMinus}
          label={t('horses.decreaseUnitStake')}
          isDisabled={unitStakeYen <= unitStakeLimits.min}
          onPress={() => changeStake(-1)}
        />
        <View style={styles.amount}>
          <AmountInput
            aria-label={label}
            variant="figure"
            align="center"
            color={editor.unitStake.isValid ? colors.text : colors.loss}
            value={unitStakeText}
            onChangeText={setUnitStakeText}
            isReplacedByTyping={editor.isUnitStakeDefault}
          />
        </View>
        <IconButton
          icon={IconPlus}
          label={t('horses.increaseUnitStake')}
          isDisabled={unitStakeYen >= unitStakeLimits.max}
          onPress={() => changeStake(1)}
        />
      </View>
      {hasSameBracketPair && <AppText variant="caption">{t('horses.sameBracketHint')}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
  amount: { flexDirection: 'row', width: 76, minHeight: sizes.touchTarget },
});
