import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { HILL_PATHS } from './hillPaths';
import { Sky } from './Sky';
import { VerticalGradient } from './VerticalGradient';

interface SunriseSceneProps {
  /** The height of the hills from the bottom of the parent. */
  hillHeight: number;
  /** 0 half hides the sun behind the hills; 1 lifts it just clear of them. */
  sunRise: number;
  sunPosition: 'center' | 'right';
  sunRadius?: number;
}

export const SUN_RADIUS = 33;
const TOP_FADE_HEIGHT = 44;
/** [offset, opacity]. Header text reaches the glow, so it fades fast enough to keep 4.5:1 in every theme. */
const GLOW_STOPS = [
  [0, 0.9],
  [0.25, 0.36],
  [0.5, 0.1],
  [1, 0],
];
/** For each sun position: its x, and the back hill's height there as a fraction of `hillHeight`. */
const SUN_ANCHORS = {
  center: { left: '50%', hillFraction: 0.76 },
  right: { left: '78%', hillFraction: 0.86 },
} as const;

/** Fills its parent with the sky, the sun and three layers of hills. It needs no measuring. */
export const SunriseScene = memo(function RenderSunriseScene({
  hillHeight,
  sunRise,
  sunPosition,
  sunRadius = SUN_RADIUS,
}: SunriseSceneProps): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  const { left, hillFraction } = SUN_ANCHORS[sunPosition];
  const glowRadiusX = sunRadius * 6;
  const glowRadiusY = sunRadius * 2.7;
  const center = { cx: glowRadiusX, cy: glowRadiusY };
  const sunStyle: ViewStyle = {
    position: 'absolute',
    left,
    marginLeft: -glowRadiusX,
    bottom: hillHeight * hillFraction + sunRise * sunRadius - glowRadiusY,
  };
  return (
    <View aria-hidden style={styles.scene}>
      <Sky />
      <View style={sunStyle}>
        <Svg width={glowRadiusX * 2} height={glowRadiusY * 2}>
          <Defs>
            <RadialGradient id={`${id}glow`}>
              {GLOW_STOPS.map(([offset, opacity]) => (
                <Stop
                  key={offset}
                  offset={offset}
                  stopColor={colors.skyGlow}
                  stopOpacity={opacity}
                />
              ))}
            </RadialGradient>
            <LinearGradient id={`${id}sun`} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.sunTop} />
              <Stop offset="1" stopColor={colors.sunBottom} />
            </LinearGradient>
          </Defs>
          <Ellipse
            {...center}
            rx={glowRadiusX}
            ry={glowRadiusY}
            fill={`url(#${id}glow)`}
          />
          <Circle
            {...center}
            r={sunRadius * 1.4}
            fill={colors.sunTop}
            opacity={0.16}
          />
          <Circle {...center} r={sunRadius} fill={`url(#${id}sun)`} />
        </Svg>
      </View>
      {/* Fades the glow into the solid sky behind the status bar, where a short header would cut it off. */}
      <View style={styles.topFade}>
        <VerticalGradient
          startColor={colors.skyStart}
          endColor={colors.skyStart}
          endOpacity={0}
        />
      </View>
      <View style={styles.hills}>
        <Svg
          width="100%"
          height={hillHeight}
          viewBox="0 0 390 100"
          preserveAspectRatio="none"
        >
          <Path d={HILL_PATHS.back} fill={colors.hillBack} />
          <Path d={HILL_PATHS.middle} fill={colors.hillMiddle} />
          <Path d={HILL_PATHS.front} fill={colors.hillFront} />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  scene: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
  },
  topFade: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    height: TOP_FADE_HEIGHT,
  },
  // The overlap hides the seam that rounding leaves under the hills.
  hills: { position: 'absolute', left: 0, right: 0, bottom: -1 },
});
