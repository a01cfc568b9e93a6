import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useReduceMotion } from '../../../../components/SystemSettings';
import { EXERCISES } from '../../../../content/exercises';
import { getFigureSize } from '../../../../domain/exerciseTiming';
import {
  clampToUnit,
  createClosedCurve,
  getPolarPoint,
  interpolateCurve,
  Layer,
  type FigureProps,
} from './figureParts';

const WAVE_COUNT = 14;
const RIPPLE_RADIUS = 152;
/** When each ripple leaves the sun, as a fraction of the hum. */
const RIPPLE_DELAYS = [0, 0.11, 0.22, 0.33, 0.44, 0.55];
const RIPPLE_DURATION = 0.45;

function createWavyRing(radius: number): string {
  const pointCount = WAVE_COUNT * 2;
  return createClosedCurve(
    Array.from({ length: pointCount }, (_, index) =>
      getPolarPoint(
        radius * (index % 2 === 0 ? 1.05 : 0.95),
        index / pointCount,
      ),
    ),
  );
}

const RIPPLE_PATH = createWavyRing(RIPPLE_RADIUS);
const POOL_PATHS = [138, 112, 86].map(createWavyRing);

/** Wavy rings that swell on the breath in, and ripples that spread from the sun during the hum. */
export function RippleFigure({ roundPosition }: FigureProps): ReactElement {
  const { colors } = useTheme();
  const isReduceMotionEnabled = useReduceMotion();
  const poolScale = interpolateCurve(roundPosition, 2, position =>
    isReduceMotionEnabled
      ? 1
      : 0.78 + 0.22 * getFigureSize(EXERCISES.humming, position),
  );
  return (
    <>
      <Layer style={{ transform: [{ scale: poolScale }] }}>
        {POOL_PATHS.map((path, index) => (
          <Path
            key={index}
            d={path}
            fill={colors.hillBack}
            opacity={0.2 + index * 0.06}
          />
        ))}
      </Layer>
      {RIPPLE_DELAYS.map((delay, index) => {
        const getProgress = (position: number): number =>
          clampToUnit((position - 1 - delay) / RIPPLE_DURATION);
        const scale = interpolateCurve(
          roundPosition,
          2,
          position =>
            0.3 +
            0.7 *
              (isReduceMotionEnabled
                ? (index + 1) / RIPPLE_DELAYS.length
                : getProgress(position)),
        );
        const opacity = interpolateCurve(roundPosition, 2, position =>
          Math.sin(getProgress(position) * Math.PI),
        );
        return (
          <Layer key={delay} style={{ opacity, transform: [{ scale }] }}>
            <Path
              d={RIPPLE_PATH}
              fill="none"
              stroke={colors.sunTop}
              strokeOpacity={0.8}
              strokeWidth={2.5}
            />
          </Layer>
        );
      })}
    </>
  );
}
