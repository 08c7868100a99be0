import { StyleSheet, type ViewProps } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import { Card } from './Card';

interface FieldFrameProps extends ViewProps {
  isCompact?: boolean;
  isInvalid?: boolean;
}

/** The bordered row around a form control. */
export function FieldFrame({
  isCompact = false,
  isInvalid = false,
  style,
  ...viewProps
}: FieldFrameProps) {
  return (
    <Card
      style={[styles.frame, isCompact && styles.compact, style, isInvalid && styles.invalid]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    minHeight: sizes.field,
    paddingVertical: 0,
    borderColor: colors.strongBorder,
    borderRadius: radii.field,
  },
  compact: { minHeight: sizes.compactField },
  invalid: { borderColor: colors.loss },
});
