import {
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  type RefObject,
  use,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FormScrollContext } from './FormScrollContext';

export interface FieldProps {
  label: string;
  /** Omits the row of label, hint and action. The control then shows label inside its frame. */
  isCompact?: boolean;
  hint?: string;
  /** A text button at the end of the label's row. */
  action?: ReactNode;
  errorMessage?: string;
  /** Rendered below errorMessage: shortcut chips, or the effect of the value. */
  footer?: ReactNode;
  /** react-hook-form calls focus on the first invalid field, which scrolls its error into view. */
  ref?: Ref<{ focus: () => void }>;
}

interface FieldWithControlProps extends PropsWithChildren<FieldProps> {
  /** The input among children, if any, that focus moves to. */
  inputRef?: RefObject<TextInput | null>;
}

/** A form control with its label and hint above it, and its error below. */
export function Field({
  label,
  isCompact = false,
  hint,
  action,
  errorMessage,
  footer,
  ref,
  inputRef,
  children,
}: FieldWithControlProps) {
  const scrollToField = use(FormScrollContext);
  const viewRef = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    focus: () => {
      if (viewRef.current) {
        scrollToField?.(viewRef.current);
      }
      inputRef?.current?.focus();
    },
  }));

  return (
    <View ref={viewRef} style={styles.field}>
      {!isCompact && (
        <View style={styles.labels}>
          <AppText variant="label">{label}</AppText>
          {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
          {action && <View style={styles.action}>{action}</View>}
        </View>
      )}
      {children}
      {errorMessage !== undefined && <FieldError fieldLabel={label} message={errorMessage} />}
      {footer}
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
  // The touch target overlaps the gaps around the row, which keeps the height of its label.
  action: { alignSelf: 'center', marginTop: -spacing.card, marginBottom: -spacing.sm },
});
