import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { VerticalGradient } from './VerticalGradient';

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

const STAR_STYLES = STARS.map(
  ([x, y, radius, opacity]): ViewStyle => ({
    position: 'absolute',
    left: `${x}%`,
    top: `${y}%`,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
    opacity,
  }),
);

/** Fills its parent with the theme's gradient sky and a few stars. */
export const Sky = memo(function RenderSky(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <VerticalGradient
        startColor={colors.skyStart}
        endColor={colors.skyEnd}
        endOffset={0.8}
      />
      {STAR_STYLES.map((style, index) => (
        <View
          key={index}
          style={[style, { backgroundColor: colors.onScene }]}
        />
      ))}
    </>
  );
});
