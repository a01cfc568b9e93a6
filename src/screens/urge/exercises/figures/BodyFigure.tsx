import { useId, type ReactElement } from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import {
  createClosedCurve,
  Layer,
  type FigureProps,
  type Point,
} from './figureParts';

/** The control points of the right half of the outline, from the crown to between the legs. */
// prettier-ignore
const HALF_OUTLINE: Point[] = [
  [11, -152], [20, -140], [19, -121], [12, -110], [8, -106], [8, -98], [22, -94], [39, -90], [45, -72],
  [50, -44], [58, -28], [65, 2], [74, 10], [77, 28], [68, 33], [60, 22], [58, 8], [44, -18], [37, -40],
  [30, -66], [28, -46], [23, -26], [31, 0], [34, 24], [29, 68], [30, 92], [23, 132], [24, 140], [36, 150],
  [24, 153], [9, 152], [11, 132], [8, 98], [9, 72], [4, 36], [2, 18],
];

const OUTLINE_PATH = createClosedCurve([
  ...HALF_OUTLINE,
  ...HALF_OUTLINE.map(([x, y]): Point => [-x, y]).reverse(),
]);

/** For each round, an ellipse over its muscle group. One that is off center is mirrored. */
const MUSCLE_GROUPS = [
  { cx: 68, cy: 18, rx: 30, ry: 34, degrees: 0 }, // hands
  { cx: 50, cy: -36, rx: 21, ry: 62, degrees: -17 }, // arms
  { cx: 28, cy: -86, rx: 36, ry: 26, degrees: 15 }, // shoulders
  { cx: 0, cy: -130, rx: 40, ry: 38, degrees: 0 }, // face
  { cx: 0, cy: -18, rx: 38, ry: 40, degrees: 0 }, // stomach
  { cx: 19, cy: 86, rx: 28, ry: 92, degrees: 0 }, // legs
];

/** A body outline whose current muscle group glows while it is tense, and fades as it lets go. */
export function BodyFigure({
  roundIndex,
  roundPosition,
}: FigureProps): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  const { cx, cy, rx, ry, degrees } = MUSCLE_GROUPS[roundIndex];
  const glow = (cx === 0 ? [1] : [1, -1]).map(direction => (
    <Ellipse
      key={direction}
      rx={rx}
      ry={ry}
      transform={`translate(${cx * direction} ${cy}) rotate(${
        degrees * direction
      })`}
      fill={`url(#${id}glow)`}
    />
  ));
  const opacity = roundPosition.interpolate({
    inputRange: [0, 0.2, 1, 1.2, 1.9, 2],
    outputRange: [0, 1, 1, 0.45, 0.25, 0],
  });
  return (
    <>
      <Layer>
        <Circle r={140} fill={colors.hillBack} opacity={0.14} />
        <Circle r={108} fill={colors.hillBack} opacity={0.14} />
        <Path
          d={OUTLINE_PATH}
          fill={colors.hillMiddle}
          stroke={colors.onScene}
          strokeOpacity={0.7}
          strokeWidth={1.5}
        />
      </Layer>
      <Layer style={{ opacity }}>
        <Defs>
          <RadialGradient id={`${id}glow`}>
            <Stop offset="0" stopColor={colors.sunTop} />
            <Stop offset="0.5" stopColor={colors.sunBottom} stopOpacity={0.9} />
            <Stop offset="1" stopColor={colors.sunBottom} stopOpacity={0} />
          </RadialGradient>
          <ClipPath id={`${id}body`}>
            <Path d={OUTLINE_PATH} />
          </ClipPath>
        </Defs>
        <G opacity={0.25}>{glow}</G>
        <G clipPath={`url(#${id}body)`}>{glow}</G>
      </Layer>
    </>
  );
}
