import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

const SEPARATOR_WIDTH = 8;

/**
 * The details of a subtitle, omitting false. Each wraps as a unit, whereas in the string of
 * joinDetails Japanese can break between any two characters.
 */
export function DetailList({ details }: { details: readonly (string | false)[] }) {
  const texts = details.filter((detail) => detail !== false);

  return (
    <View accessible aria-label={texts.join(', ')} style={styles.clip}>
      <View style={styles.list}>
        {texts.map((text) => (
          <View key={text} style={styles.detail}>
            <AppText variant="caption" align="center" style={styles.separator}>
              ·
            </AppText>
            <AppText variant="caption" style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  // The negative margin moves the first separator of each line outside the clipping view.
  list: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -SEPARATOR_WIDTH },
  detail: { flexDirection: 'row', maxWidth: '100%' },
  separator: { width: SEPARATOR_WIDTH },
  text: { flexShrink: 1 },
});
