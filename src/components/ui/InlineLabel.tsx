import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';

/** The visible label of a compact Field. Screen readers skip it, as the control has the same label. */
export function InlineLabel({ label }: { label: string }) {
  return (
    <AppText aria-hidden variant="label" style={styles.label}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 48, marginRight: spacing.xs },
});
