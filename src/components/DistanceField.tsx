import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ChipGrid } from '@/components/ui/ChipGrid';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { formatInteger } from '@/domain/numberFormat';
import { getDistanceCategory, type Surface } from '@/domain/race';
import { DISTANCE_LIMITS, parseDistance } from '@/domain/validation';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIntegerInput } from '@/hooks/ui/useIntegerInput';

interface DistanceFieldProps extends Pick<TextFieldProps, 'ref'> {
  text: string;
  onChangeText: (text: string) => void;
  /** Applies while text is empty, and is shown as the placeholder. */
  defaultDistanceM: number | null;
  /** A jump race has no distance category. */
  surface: Surface | null;
  shortcuts: readonly number[];
  isInvalid: boolean;
}

export function DistanceField({
  text,
  onChangeText,
  defaultDistanceM,
  surface,
  shortcuts,
  isInvalid,
  ref,
}: DistanceFieldProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const defaultText = defaultDistanceM === null ? '' : formatInteger(defaultDistanceM);
  const parsedDistance = parseDistance(text || defaultText);
  const distanceM = parsedDistance.isValid ? parsedDistance.value : null;
  const inputProps = useIntegerInput({
    value: text,
    onChangeText,
    placeholder: defaultText || t('entry.raceForm.distancePlaceholder'),
  });
  const errorMessage = t('entry.errors.distanceRange', {
    min: formatDistance(DISTANCE_LIMITS.min),
    max: formatDistance(DISTANCE_LIMITS.max),
  });

  return (
    <TextField
      ref={ref}
      label={t('entry.raceForm.distance')}
      {...inputProps}
      errorMessage={isInvalid ? errorMessage : undefined}
      hint={t('entry.raceForm.distanceUnit')}
      trailing={
        distanceM !== null &&
        surface !== 'jump' && (
          <AppText variant="caption">
            {t(`common.distanceCategories.${getDistanceCategory(distanceM)}`)}
          </AppText>
        )
      }
      footer={
        shortcuts.length > 0 && (
          <ChipGrid
            label={t('entry.raceForm.commonDistances')}
            values={shortcuts}
            selectedValue={distanceM}
            getLabel={formatInteger}
            onSelect={(shortcut) => onChangeText(formatInteger(shortcut))}
            maxColumnCount={5}
          />
        )
      }
    />
  );
}
