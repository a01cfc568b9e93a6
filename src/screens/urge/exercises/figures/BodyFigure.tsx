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
  [12, -152], [22, -139], [20, -118], [13, -108], [9, -104], [9, -97], [24, -93], [43, -88],
  [49, -68], [54, -40], [61, -22], [68, 8], [77, 16], [80, 35], [69, 40], [61, 28], [59, 14],
  [46, -12], [39, -36], [32, -62], [31, -42], [29, -18], [32, 6], [34, 30], [31, 72], [31, 96],
  [26, 132], [26, 140], [38, 150], [26, 153], [9, 152], [11, 132], [8, 100], [8, 78], [4, 48],
  [2, 30],
];

const OUTLINE_PATH = createClosedCurve([
  ...HALF_OUTLINE,
  ...HALF_OUTLINE.map(([x, y]): Point => [-x, y]).reverse(),
]);

/** For each round, an ellipse over its muscle group. One that is off center is mirrored. */
const MUSCLE_GROUPS = [
  { cx: 70, cy: 25, rx: 30, ry: 34, degrees: 0 }, // hands
  { cx: 53, cy: -32, rx: 22, ry: 62, degrees: -17 }, // arms
  { cx: 32, cy: -88, rx: 34, ry: 19, degrees: 28 }, // shoulders
  { cx: 0, cy: -130, rx: 40, ry: 38, degrees: 0 }, // face
  { cx: 0, cy: -14, rx: 40, ry: 40, degrees: 0 }, // stomach
  { cx: 19, cy: 88, rx: 28, ry: 72, degrees: 0 }, // legs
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
