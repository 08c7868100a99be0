import type { Icon } from '@tabler/icons-react-native';
import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface FieldActionProps {
  label: string;
  onPress: () => void;
  icon?: Icon;
  /** Defined when the action shows and hides further controls. */
  isExpanded?: boolean;
}

/** A text button in the secondary colour, for the action prop of Field. */
export function FieldAction({ label, onPress, icon: ActionIcon, isExpanded }: FieldActionProps) {
  return (
    <Touchable label={label} aria-expanded={isExpanded} onPress={onPress} style={styles.action}>
      <AppText variant="control" color={colors.secondaryText}>
        {label}
      </AppText>
      {ActionIcon && <ActionIcon size={16} color={colors.secondaryText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    // Field has more space above its label than below it.
    paddingTop: spacing.sm,
  },
});
