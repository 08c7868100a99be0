import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGrid } from '@/components/ui/ChipGrid';
import { Field } from '@/components/ui/Field';
import { STANDARD_BET_TYPES } from '@/domain/bet';
import type { BetFormInput } from '@/domain/formSchemas';

export function BetTypeField() {
  const { t } = useTranslation();
  const { field } = useController<BetFormInput, 'betType'>({ name: 'betType' });
  const label = t('common.figures.betType');

  return (
    <Field label={label}>
      <ChipGrid
        label={label}
        shape="tile"
        values={STANDARD_BET_TYPES}
        selectedValue={field.value}
        getLabel={(betType) => t(`common.betTypes.${betType}`)}
        onSelect={field.onChange}
        maxColumnCount={4}
      />
    </Field>
  );
}
