import { useId, type ReactElement } from 'react';
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Stop,
  Text as SvgText,
} from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useReduceMotion } from '../../../../components/SystemSettings';
import { EXERCISES } from '../../../../content/exercises';
import { getFigureSize } from '../../../../domain/exerciseTiming';
import { fonts } from '../../../../theme/typography';
import {
  getPolarPoint,
  interpolateCurve,
  Layer,
  type FigureProps,
} from './figureParts';

const COUNT_INDEXES = [0, 1, 2, 3, 4];
const DOT_RING_RADIUS = 140;
const PETAL_RADIUS = 56;

/** Five petals that open with each breath, inside five dots that light up as the breaths are counted. */
export function CountingFigure({
  roundIndex,
  roundPosition,
}: FigureProps): ReactElement {
  const { colors } = useTheme();
  const currentIndex = roundIndex % COUNT_INDEXES.length;
  return (
    <>
      <Layer>
        <Circle
          r={DOT_RING_RADIUS}
          fill="none"
          stroke={colors.onScene}
          strokeOpacity={0.3}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={[0.1, 8.7]}
        />
        {COUNT_INDEXES.map(index => (
          <G
            key={index}
            transform={`translate(${getPolarPoint(
              DOT_RING_RADIUS,
              index / COUNT_INDEXES.length,
            )})`}
          >
            {index === currentIndex && (
              <Circle r={20} fill={colors.sunTop} opacity={0.25} />
            )}
            <Circle
              r={14}
              fill={index <= currentIndex ? colors.sunTop : colors.hillMiddle}
            />
            <SvgText
              y={5}
              textAnchor="middle"
              fontFamily={fonts.semibold}
              fontSize={14}
              fill={index <= currentIndex ? colors.onSun : colors.onScene}
            >
              {index + 1}
            </SvgText>
          </G>
        ))}
      </Layer>
      {COUNT_INDEXES.map(index => (
        <Petal
          key={index}
          degrees={(index * 360) / COUNT_INDEXES.length}
          roundPosition={roundPosition}
        />
      ))}
    </>
  );
}

function Petal({
  degrees,
  roundPosition,
}: Pick<FigureProps, 'roundPosition'> & { degrees: number }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const openness = interpolateCurve(roundPosition, 2, position =>
    getFigureSize(EXERCISES.counting, position),
  );
  const inputRange = [0, 1];
  const style = useReduceMotion()
    ? {
        opacity: openness.interpolate({ inputRange, outputRange: [0.25, 1] }),
        transform: [{ rotate: `${degrees}deg` }, { translateY: -60 }],
      }
    : {
        transform: [
          {
            rotate: openness.interpolate({
              inputRange,
              outputRange: [`${degrees - 36}deg`, `${degrees}deg`],
            }),
          },
          {
            translateY: openness.interpolate({
              inputRange,
              outputRange: [-28, -60],
            }),
          },
          {
            scale: openness.interpolate({ inputRange, outputRange: [0.7, 1] }),
          },
        ],
      };
  return (
    <Layer size={PETAL_RADIUS * 2 + 2} style={style}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.skyGlow} stopOpacity={0.6} />
          <Stop offset="0.7" stopColor={colors.hillBack} stopOpacity={0.4} />
        </LinearGradient>
      </Defs>
      <Circle
        r={PETAL_RADIUS}
        fill={`url(#${gradientId})`}
        stroke={colors.sunTop}
        strokeOpacity={0.35}
      />
    </Layer>
  );
}
