import { useTranslation } from 'react-i18next';

import { ChipGrid } from '@/components/ui/ChipGrid';
import { Field, type FieldProps } from '@/components/ui/Field';
import type { Surface } from '@/domain/race';

interface SurfaceFieldProps extends Pick<FieldProps, 'ref'> {
  surfaces: readonly Surface[];
  surface: Surface | null;
  onChange: (surface: Surface) => void;
  isInvalid: boolean;
}

export function SurfaceField({ surfaces, surface, onChange, isInvalid, ref }: SurfaceFieldProps) {
  const { t } = useTranslation();
  const label = t('entry.raceForm.surface');

  return (
    <Field
      ref={ref}
      label={label}
      errorMessage={isInvalid ? t('entry.errors.surfaceRequired') : undefined}
    >
      <ChipGrid
        label={label}
        values={surfaces}
        selectedValue={surface}
        getLabel={(value) => t(`common.surfaces.${value}`)}
        onSelect={onChange}
        maxColumnCount={surfaces.length}
      />
    </Field>
  );
}
