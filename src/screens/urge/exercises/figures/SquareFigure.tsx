import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useReduceMotion } from '../../../../components/SystemSettings';
import {
  CANVAS_SIZE,
  clampToUnit,
  interpolateCurve,
  Layer,
  type FigureProps,
  type Point,
} from './figureParts';

const SIDE_INDEXES = [0, 1, 2, 3];
const HALF_SIDE = 140;
const CORNER_RADIUS = 60;
const STROKE_WIDTH = 5;
const HALF_STRAIGHT = HALF_SIDE - CORNER_RADIUS;
/** The distance of a corner's midpoint from each axis. */
const CORNER_OFFSET = HALF_STRAIGHT + CORNER_RADIUS * Math.SQRT1_2;
const ARC = `A${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1`;
/** The left side, upward, from the middle of one corner to the middle of the next. */
const SIDE_PATH = `M${-CORNER_OFFSET} ${CORNER_OFFSET}${ARC} ${-HALF_SIDE} ${HALF_STRAIGHT}V${-HALF_STRAIGHT}${ARC} ${-CORNER_OFFSET} ${-CORNER_OFFSET}`;

/** Returns the point at `progress`, from 0 to 1, of the length of SIDE_PATH. */
function getSidePoint(progress: number): Point {
  const sideLength = 2 * HALF_STRAIGHT + (CORNER_RADIUS * Math.PI) / 2;
  const distance = (0.5 - clampToUnit(progress)) * sideLength;
  const straightDistance = Math.max(
    -HALF_STRAIGHT,
    Math.min(HALF_STRAIGHT, distance),
  );
  const angle = (distance - straightDistance) / CORNER_RADIUS;
  return [
    -HALF_STRAIGHT - CORNER_RADIUS * Math.cos(angle),
    straightDistance + CORNER_RADIUS * Math.sin(angle),
  ];
}

/** Returns the point of the whole track at `position`, which counts sides clockwise. */
function getTrackPoint(position: number): Point {
  const [x, y] = getSidePoint(position % 1);
  const pointsBySide: Point[] = [
    [x, y],
    [-y, x],
    [-x, -y],
    [y, -x],
  ];
  return pointsBySide[Math.floor(position) % pointsBySide.length];
}

/** A light that travels around a rounded square, one side per phase, and leaves a trail. */
export function SquareFigure({ roundPosition }: FigureProps): ReactElement {
  const { colors } = useTheme();
  const isReduceMotionEnabled = useReduceMotion();
  const [translateX, translateY] = [0, 1].map(axis =>
    interpolateCurve(
      roundPosition,
      4,
      position => getTrackPoint(position)[axis],
    ),
  );
  // The trail fades before the round ends, so the next round starts on an empty track.
  const trailOpacity = roundPosition.interpolate({
    inputRange: [0, 3.7, 4],
    outputRange: [1, 1, 0],
  });
  return (
    <>
      <Layer>
        <Rect
          x={-HALF_SIDE}
          y={-HALF_SIDE}
          width={HALF_SIDE * 2}
          height={HALF_SIDE * 2}
          rx={CORNER_RADIUS}
          fill={colors.hillBack}
          fillOpacity={0.14}
          stroke={colors.onScene}
          strokeOpacity={0.16}
          strokeWidth={STROKE_WIDTH}
        />
      </Layer>
      <Animated.View
        style={[StyleSheet.absoluteFill, { opacity: trailOpacity }]}
      >
        {SIDE_INDEXES.map(sideIndex => (
          <SideTrail
            key={sideIndex}
            sideIndex={sideIndex}
            roundPosition={roundPosition}
          />
        ))}
      </Animated.View>
      {!isReduceMotionEnabled && (
        <Layer
          size={36}
          style={{ transform: [{ translateX }, { translateY }] }}
        >
          <Circle r={17} fill={colors.sunTop} opacity={0.22} />
          <Circle r={10} fill={colors.sunTop} />
        </Layer>
      )}
    </>
  );
}

/**
 * One side, revealed from its start. A clipping view slides up while its content slides down by the
 * same amount, which draws a stroke using transforms alone. With Reduce Motion the side fades in.
 */
function SideTrail({
  sideIndex,
  roundPosition,
}: Pick<FigureProps, 'roundPosition'> & { sideIndex: number }): ReactElement {
  const { colors } = useTheme();
  const isReduceMotionEnabled = useReduceMotion();
  const clipTop = interpolateCurve(roundPosition, 4, position =>
    isReduceMotionEnabled || position > sideIndex + 1
      ? 0
      : CANVAS_SIZE / 2 + getSidePoint(position - sideIndex)[1],
  );
  const opacity = roundPosition.interpolate({
    inputRange: [sideIndex, sideIndex + (isReduceMotionEnabled ? 0.3 : 0.01)],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { transform: [{ rotate: `${sideIndex * 90}deg` }] },
      ]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.clip,
          { opacity, transform: [{ translateY: clipTop }] },
        ]}
      >
        <Layer
          style={{
            transform: [{ translateY: Animated.multiply(clipTop, -1) }],
          }}
        >
          <Path
            d={SIDE_PATH}
            fill="none"
            stroke={colors.sunBottom}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        </Layer>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
