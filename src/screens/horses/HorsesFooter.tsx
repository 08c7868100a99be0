import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FieldError } from '@/components/ui/FieldError';
import { colors, spacing } from '@/constants/theme';
import type { ChosenHorses } from '@/domain/betForm/betFormInput';
import type { TicketRules } from '@/domain/selection/selection';
import { STAKE_LIMITS } from '@/domain/validation';
import { useAmountErrorText } from '@/hooks/ui/useAmountErrorText';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { HorsesParams } from '@/navigation/routes';

import { UnitStakeRow } from './UnitStakeRow';
import type { HorsesEditor } from './useHorsesEditor';

interface HorsesFooterProps {
  editor: HorsesEditor;
  params: HorsesParams;
  rules: TicketRules;
  onChoose: (chosenHorses: ChosenHorses) => void;
}

/** The stakes, the count and the main button, which stay in view while the grids scroll. */
export function HorsesFooter({ editor, params, rules, onChoose }: HorsesFooterProps) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const getErrorText = useAmountErrorText();
  const { selection, count, isEmpty, isComplete, unitStake, unitStakeLimits } = editor;
  const { enteredStakeYen } = params;
  const unitStakeYen = unitStake.isValid ? unitStake.value : 0;
  const totalYen = count * unitStakeYen;
  const isValid = isComplete && unitStake.isValid;

  function getCountText(): string {
    if (isComplete) {
      return t('horses.combinationCount', { count });
    }
    return t(count === 0 ? 'horses.noCombination' : 'horses.unfinishedCombination');
  }

  return (
    <>
      <Card style={styles.card}>
        <UnitStakeRow editor={editor} />
        {!unitStake.isValid && (
          <FieldError
            fieldLabel={t('horses.unitStake')}
            message={getErrorText(unitStake.reason, unitStakeLimits)}
          />
        )}
        <Divider />
        <View accessible aria-live="polite" style={styles.row}>
          <AppText color={colors.secondaryText}>{getCountText()}</AppText>
          <AppText variant="largeFigure" color={isValid ? colors.text : colors.placeholderText}>
            {formatYen(totalYen)}
          </AppText>
        </View>
        {isValid && enteredStakeYen !== null && enteredStakeYen !== totalYen && (
          <AppText variant="caption" color={colors.warning}>
            {t('horses.replacedStake', { stake: formatYen(enteredStakeYen) })}
          </AppText>
        )}
      </Card>
      {isEmpty && params.selection ? (
        <Button
          variant="secondary"
          label={t('horses.useNone')}
          onPress={() => onChoose({ selection: null, unitStakeYen: STAKE_LIMITS.min })}
        />
      ) : (
        <Button
          label={t(rules.usesBrackets ? 'horses.useBrackets' : 'horses.useHorses')}
          isDisabled={!isValid}
          onPress={() => onChoose({ selection, unitStakeYen })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
