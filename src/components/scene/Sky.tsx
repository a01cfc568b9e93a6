import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useTheme } from 'styled-components/native';

/** [x in percent, y in percent, radius, opacity] */
const STARS = [
  [9, 3, 1.2, 0.5],
  [31, 6, 0.9, 0.35],
  [47, 2, 1.4, 0.6],
  [58, 15, 1, 0.4],
  [69, 27, 1.2, 0.35],
  [84, 4, 0.9, 0.45],
  [93, 34, 1.2, 0.55],
];

/** Fills its parent with the theme's gradient sky and a few stars. */
export const Sky = memo(function RenderSky(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.skyStart} />
            <Stop offset="0.8" stopColor={colors.skyEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        {STARS.map(([x, y, radius, opacity]) => (
          <Circle
            key={x}
            cx={`${x}%`}
            cy={`${y}%`}
            r={radius}
            fill={colors.onScene}
            opacity={opacity}
          />
        ))}
      </Svg>
    </View>
  );
});
