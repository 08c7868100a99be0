import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: string;
}

/** A text-only action at the end of a row. */
export function TextButton({ label, onPress, color }: TextButtonProps) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
