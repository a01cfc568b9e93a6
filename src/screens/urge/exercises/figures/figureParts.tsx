import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

/** Every figure is drawn on a square of this size, with the origin at its center. */
export const CANVAS_SIZE = 320;

export type Point = readonly [x: number, y: number];

export interface FigureProps {
  roundIndex: number;
  /** The position in the round, counted in phases: 1.5 is the middle of the second phase. */
  roundPosition: Animated.Value;
}

const SAMPLES_PER_PHASE = 40;

/** Follows `getValue` over a round. The native driver interpolates only linearly, so the curve is sampled. */
export function interpolateCurve(
  roundPosition: Animated.Value,
  phaseCount: number,
  getValue: (position: number) => number,
): Animated.AnimatedInterpolation<number> {
  const inputRange = Array.from(
    { length: phaseCount * SAMPLES_PER_PHASE + 1 },
    (_, index) => index / SAMPLES_PER_PHASE,
  );
  return roundPosition.interpolate({
    inputRange,
    outputRange: inputRange.map(getValue),
    extrapolate: 'clamp',
  });
}

export function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

/** Returns the point `radius` from the center, `turns` clockwise from the top. */
export function getPolarPoint(radius: number, turns: number): Point {
  const angle = turns * 2 * Math.PI;
  return [radius * Math.sin(angle), -radius * Math.cos(angle)];
}

/** Returns a smooth closed SVG path that has `points` as its control points. */
export function createClosedCurve(points: readonly Point[]): string {
  const getMidpoint = (index: number): number[] =>
    points[index].map(
      (value, axis) => (value + points[(index + 1) % points.length][axis]) / 2,
    );
  const curves = points.map(
    (point, index) => `Q${point} ${getMidpoint(index)}`,
  );
  return `M${getMidpoint(points.length - 1)}${curves.join('')}Z`;
}

/** One SVG drawing in a view of its own, since the native driver animates views and not SVG props. */
export function Layer({
  style,
  size = CANVAS_SIZE,
  children,
}: PropsWithChildren<{
  style?: ComponentProps<typeof Animated.View>['style'];
  /** A smaller square saves memory, since Android gives each SVG a bitmap. */
  size?: number;
}>): ReactElement {
  const offset = (CANVAS_SIZE - size) / 2;
  return (
    <Animated.View style={[styles.layer, { left: offset, top: offset }, style]}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
      >
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
