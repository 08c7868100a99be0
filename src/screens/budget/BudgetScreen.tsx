import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AmountField } from '@/components/AmountField';
import { DiscardSheet } from '@/components/DiscardSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipGrid } from '@/components/ui/ChipGrid';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors } from '@/constants/theme';
import { createTextSchema } from '@/domain/formSchemas';
import { formatInteger } from '@/domain/numberFormat';
import { type IntegerErrorReason, parseStake, STAKE_LIMITS } from '@/domain/validation';
import { useBudget, useSetBudgetLimit } from '@/hooks/budget/useBudget';
import { useAmountErrorText } from '@/hooks/ui/useAmountErrorText';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useSaveStatus } from '@/hooks/ui/useSaveStatus';
import type { RootScreenProps } from '@/navigation/routes';

import { BudgetPreview } from './BudgetPreview';

const PRESET_LIMITS_YEN = [10_000, 30_000, 50_000, 100_000];

/** A budget has the limits of a stake. */
const BUDGET_SCHEMA = z.object({ limitText: createTextSchema(parseStake) });

export function BudgetScreen({ navigation }: RootScreenProps<'Budget'>) {
  const { t } = useTranslation();
  const getErrorText = useAmountErrorText();
  const setBudgetLimit = useSetBudgetLimit();
  const { saveStatus, runSave } = useSaveStatus();
  const storedLimitYen = useBudget().data?.limitYen ?? null;
  const form = useForm({
    resolver: zodResolver(BUDGET_SCHEMA),
    resetOptions: { keepDirtyValues: true },
    values: { limitText: storedLimitYen === null ? '' : formatInteger(storedLimitYen) },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'limitText' });
  const { ref, value: limitText, onChange } = field;
  const discardGuard = useDiscardGuard(form.formState.isDirty);
  const errorReason = fieldState.error?.message as IntegerErrorReason | undefined;
  const typedLimit = parseStake(limitText);
  const typedLimitYen = typedLimit.isValid ? typedLimit.value : null;

  function saveLimit(limitYen: number | null) {
    return runSave(async () => {
      await setBudgetLimit.mutateAsync(limitYen);
      discardGuard.disableGuard();
      navigation.goBack();
    });
  }

  return (
    <>
      <FormScreen
        header={<ScreenHeader title={t('budget.title')} onBack={() => navigation.goBack()} />}
        footer={
          <>
            {saveStatus === 'failed' && (
              <Notice tone="error" message={t('entry.errors.saveFailed')} />
            )}
            <Button
              label={t('common.actions.save')}
              isBusy={saveStatus === 'saving'}
              onPress={() => void form.handleSubmit(() => saveLimit(typedLimitYen))()}
            />
          </>
        }
      >
        <AmountField
          ref={ref}
          label={t('budget.fieldLabel')}
          value={limitText}
          onChangeText={onChange}
          errorMessage={errorReason && getErrorText(errorReason, STAKE_LIMITS)}
          footer={
            <ChipGrid
              label={t('budget.presets')}
              values={PRESET_LIMITS_YEN}
              selectedValue={typedLimitYen}
              getLabel={formatInteger}
              onSelect={(limitYen) => onChange(formatInteger(limitYen))}
              maxColumnCount={4}
            />
          }
        />
        <BudgetPreview limitYen={typedLimitYen} />
        <AppText color={colors.secondaryText}>{t('budget.explanation')}</AppText>
        {storedLimitYen !== null && (
          <Button
            variant="secondary"
            size="compact"
            label={t('budget.remove')}
            onPress={() => void saveLimit(null)}
          />
        )}
      </FormScreen>
      <DiscardSheet guard={discardGuard} />
    </>
  );
}
