import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ChipGrid } from '@/components/ui/ChipGrid';
import { Field } from '@/components/ui/Field';
import { BET_TYPES } from '@/domain/bet';
import type { BetFormInput } from '@/domain/formSchemas';

/** Below this window width at the default text size, "Quinella" does not fit a quarter of a row. */
const MIN_FOUR_COLUMN_WIDTH = 300;

export function BetTypeField() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { field } = useController<BetFormInput, 'betType'>({ name: 'betType' });
  const label = t('common.figures.betType');

  return (
    <Field label={label}>
      <ChipGrid
        label={label}
        shape="tile"
        values={BET_TYPES}
        selectedValue={field.value}
        getLabel={(betType) => t(`common.betTypes.${betType}`)}
        onSelect={field.onChange}
        columnCount={width / fontScale < MIN_FOUR_COLUMN_WIDTH ? 2 : 4}
      />
    </Field>
  );
}
