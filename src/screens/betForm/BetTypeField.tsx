import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGrid } from '@/components/ui/ChipGrid';
import { Field } from '@/components/ui/Field';
import { FieldAction } from '@/components/ui/FieldAction';
import { type BetType, EXTRA_BET_TYPES, STANDARD_BET_TYPES } from '@/domain/bet';
import { type BetFormInput, changeBetType } from '@/domain/betForm/betFormInput';

import { useBetField, useUpdateFields } from './useBetFields';

export function BetTypeField() {
  const { t } = useTranslation();
  const { getValues } = useFormContext<BetFormInput>();
  const updateFields = useUpdateFields();
  const betType = useBetField('betType').value;
  const isExtraType = EXTRA_BET_TYPES.some((extraType) => extraType === betType);
  const [isExpanded, setIsExpanded] = useState(isExtraType);
  const label = t('common.figures.betType');
  const gridProps = {
    shape: 'tile',
    selectedValue: betType,
    getLabel: (type: BetType) => t(`common.betTypes.${type}`),
    onSelect: (type: BetType) => updateFields(changeBetType(getValues(), type)),
    maxColumnCount: 4,
  } as const;

  return (
    <Field
      label={label}
      action={
        !isExtraType && (
          <FieldAction
            label={t('betForm.extraBetTypes')}
            icon={isExpanded ? IconChevronUp : IconChevronDown}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }
    >
      <ChipGrid label={label} values={STANDARD_BET_TYPES} {...gridProps} />
      {(isExpanded || isExtraType) && (
        <ChipGrid label={t('betForm.extraBetTypes')} values={EXTRA_BET_TYPES} {...gridProps} />
      )}
    </Field>
  );
}
