import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Touchable } from '@/components/ui/Touchable';
import { bracketColors, colors, radii, sizes } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';

interface NumberGridProps {
  label: string;
  maxNumber: number;
  isBracketGrid: boolean;
  selectedNumbers: number[];
  disabledNumbers: number[];
  /** Returns the text to show below a number, if any. */
  getCaption?: (number: number) => string | undefined;
  onToggle: (number: number) => void;
}

function listRows(maxNumber: number, columnCount: number): number[][] {
  return Array.from({ length: maxNumber / columnCount }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_, index) => rowIndex * columnCount + index + 1),
  );
}

/** A checkbox for each number from 1 to maxNumber. */
export function NumberGrid({
  label,
  maxNumber,
  isBracketGrid,
  selectedNumbers,
  disabledNumbers,
  getCaption,
  onToggle,
}: NumberGridProps) {
  const { t } = useTranslation();
  // Six touch targets fit on the narrowest phone only with the smaller gap.
  const gap = useIsNarrowWindow() ? 3 : 6;

  function renderNumber(number: number) {
    const isSelected = selectedNumbers.includes(number);
    const color = isSelected ? colors.inverseText : colors.text;
    const caption = getCaption?.(number);
    return (
      <Touchable
        key={number}
        role="checkbox"
        aria-checked={isSelected}
        label={t('horses.numberInGroup', { group: label, number })}
        accessibilityHint={caption}
        isDisabled={disabledNumbers.includes(number)}
        onPress={() => {
          playSelectionHaptic();
          onToggle(number);
        }}
        style={[styles.cell, isSelected && styles.selectedCell]}
      >
        <AppText variant="heading" color={color}>
          {number}
        </AppText>
        {caption && (
          <AppText variant="tabLabel" color={color} style={styles.caption}>
            {caption}
          </AppText>
        )}
        {isBracketGrid && (
          <View style={[styles.bracketMark, { backgroundColor: bracketColors[number - 1] }]} />
        )}
      </Touchable>
    );
  }

  return (
    <View style={{ gap }}>
      {listRows(maxNumber, isBracketGrid ? 4 : 6).map((numbers) => (
        <View key={numbers[0]} style={[styles.row, { gap }]}>
          {numbers.map(renderNumber)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.tile,
    backgroundColor: colors.chip,
  },
  selectedCell: { backgroundColor: colors.selected },
  caption: { marginTop: -3 },
  bracketMark: {
    position: 'absolute',
    left: 8,
    width: 8,
    height: 20,
    borderWidth: 1,
    borderColor: colors.bracketOutline,
    borderRadius: 4,
  },
});
