import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Wordmark } from '@/components/Wordmark';
import { colors } from '@/constants/theme';

// Lengths are in points at REFERENCE_WINDOW, with the origin at the centre of the track.
const REFERENCE_WINDOW = { width: 393, height: 852 };
const DRAWING_HEIGHT = 318;
const MIN_HEIGHT = 96;
const WORDMARK_FONT_SIZE = 32;
const HALF_STRAIGHT = 78;
const INNER_RADIUS = 73;
const LANE_WIDTH = 28;
const LANE_OPACITIES = [0.24, 0.17, 0.11, 0.06];

const MARKER_ANGLE = Math.PI / 6;
const MARKER_X = HALF_STRAIGHT + INNER_RADIUS * Math.cos(MARKER_ANGLE);
const MARKER_Y = -INNER_RADIUS * Math.sin(MARKER_ANGLE);
/** Runs along the lower straight and round the turn to the marker. */
const PROGRESS_PATH = [
  `M ${-HALF_STRAIGHT} ${INNER_RADIUS} H ${HALF_STRAIGHT}`,
  `A ${INNER_RADIUS} ${INNER_RADIUS} 0 0 0 ${MARKER_X} ${MARKER_Y}`,
].join(' ');

/** The wordmark inside a racetrack. It scales with the window, and shrinks when text needs the space. */
export function Racetrack() {
  const { width, height: windowHeight } = useWindowDimensions();
  const maxHeight =
    DRAWING_HEIGHT *
    Math.min(width / REFERENCE_WINDOW.width, windowHeight / REFERENCE_WINDOW.height);
  const [height, setHeight] = useState(maxHeight);
  const scale = height / DRAWING_HEIGHT;

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.container, { maxHeight }]}
    >
      <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
        <G fill="none" transform={`translate(${width / 2} ${height / 2}) scale(${scale})`}>
          {LANE_OPACITIES.map((opacity, laneIndex) => {
            const radius = INNER_RADIUS + laneIndex * LANE_WIDTH;
            return (
              <Rect
                key={radius}
                x={-HALF_STRAIGHT - radius}
                y={-radius}
                width={2 * (HALF_STRAIGHT + radius)}
                height={2 * radius}
                rx={radius}
                stroke={colors.text}
                strokeOpacity={opacity}
              />
            );
          })}
          <Path d={PROGRESS_PATH} stroke={colors.accent} strokeWidth={3} strokeLinecap="round" />
          <Circle
            cx={MARKER_X}
            cy={MARKER_Y}
            r={6}
            fill={colors.accent}
            stroke={colors.text}
            strokeWidth={2}
          />
        </G>
      </Svg>
      <Wordmark fontSize={WORDMARK_FONT_SIZE * scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: MIN_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
