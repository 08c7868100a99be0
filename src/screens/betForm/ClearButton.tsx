import IconCircleX from '@tabler/icons-react-native/IconCircleX';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';

/** The button at the end of a field's frame that empties the field. */
export function ClearButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <View style={styles.button}>
      <IconButton variant="plain" icon={IconCircleX} label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.gap },
});
