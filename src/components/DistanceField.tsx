import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ChipGrid } from '@/components/ui/ChipGrid';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { getCommonDistances } from '@/domain/commonDistances';
import { formatInteger, formatTypedInteger } from '@/domain/numberFormat';
import { getDistanceCategory, type Surface } from '@/domain/race';
import { DISTANCE_LIMITS, parseDistance } from '@/domain/validation';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface DistanceFieldProps extends Pick<TextFieldProps, 'ref'> {
  /** With surface, selects the shortcuts. */
  courseId: string;
  surface: Surface | null;
  text: string;
  onChangeText: (text: string) => void;
  /** Called after onChangeText when the user presses a shortcut. */
  onShortcutPress?: (distanceM: number) => void;
  isInvalid?: boolean;
}

export function DistanceField({
  courseId,
  surface,
  text,
  onChangeText,
  onShortcutPress,
  isInvalid = false,
  ref,
}: DistanceFieldProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const parsedDistance = parseDistance(text);
  const distanceM = parsedDistance.isValid ? parsedDistance.value : null;
  const errorMessage = t('entry.errors.distanceRange', {
    min: formatDistance(DISTANCE_LIMITS.min),
    max: formatDistance(DISTANCE_LIMITS.max),
  });

  function selectShortcut(shortcutDistanceM: number) {
    onChangeText(formatInteger(shortcutDistanceM));
    onShortcutPress?.(shortcutDistanceM);
  }

  return (
    <TextField
      ref={ref}
      label={t('entry.raceForm.distance')}
      value={text}
      onChangeText={(typedText) => onChangeText(formatTypedInteger(typedText))}
      placeholder={t('entry.raceForm.distancePlaceholder')}
      inputMode="numeric"
      errorMessage={isInvalid ? errorMessage : undefined}
      hint={t('entry.raceForm.distanceUnit')}
      trailing={
        distanceM !== null && (
          <AppText variant="caption">
            {t(`common.distanceCategories.${getDistanceCategory(distanceM)}`)}
          </AppText>
        )
      }
      shortcuts={
        <ChipGrid
          label={t('entry.raceForm.commonDistances')}
          values={getCommonDistances(courseId, surface)}
          selectedValue={distanceM}
          getLabel={formatInteger}
          onSelect={selectShortcut}
          maxColumnCount={5}
        />
      }
    />
  );
}
