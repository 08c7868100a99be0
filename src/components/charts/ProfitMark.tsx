import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

/** A plus sign in a circle, for a heatmap cell whose payouts exceed its stakes. */
export function ProfitMark({ isOnCorner = false }: { isOnCorner?: boolean }) {
  return (
    <View style={isOnCorner && styles.corner}>
      <Svg width={14} height={14}>
        <Circle cx={7} cy={7} r={7} fill={colors.profit} />
        <Path
          d="M4 7h6M7 4v6"
          stroke={colors.inverseText}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: -6, right: -5 },
});
