import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Controls that fill in the field. They follow the error. */
  shortcuts?: ReactNode;
}

/** A form control with its label and hint above it, and its error below. */
export function Field({
  label,
  hint,
  errorMessage,
  shortcuts,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
      </View>
      {children}
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {shortcuts}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
});
