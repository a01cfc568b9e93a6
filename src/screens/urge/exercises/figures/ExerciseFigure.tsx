import {
  memo,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { EXERCISES, type ExerciseId } from '../../../../content/exercises';
import { BodyFigure } from './BodyFigure';
import { BreathingSun } from './BreathingSun';
import { CountingFigure } from './CountingFigure';
import { CANVAS_SIZE, type FigureProps, type Point } from './figureParts';
import { RippleFigure } from './RippleFigure';
import { SquareFigure } from './SquareFigure';

interface FigureLayout {
  Drawing: ComponentType<FigureProps>;
  sunRadius: number;
  sunCenter?: Point;
}

// The drawings are memoized because the player renders each second.
const FIGURES: Record<ExerciseId, FigureLayout> = {
  counting: { Drawing: memo(CountingFigure), sunRadius: 44 },
  box: { Drawing: memo(SquareFigure), sunRadius: 74 },
  humming: { Drawing: memo(RippleFigure), sunRadius: 54 },
  tension: { Drawing: memo(BodyFigure), sunRadius: 38, sunCenter: [112, -108] },
};

interface ExerciseFigureProps extends FigureProps {
  exerciseId: ExerciseId;
  /** The side of the square, up to CANVAS_SIZE. */
  size: number;
}

/** The animated figure of an exercise, hidden from screen readers. Its children are centered on the sun. */
export function ExerciseFigure({
  exerciseId,
  size,
  roundIndex,
  roundPosition,
  children,
}: PropsWithChildren<ExerciseFigureProps>): ReactElement {
  const {
    Drawing,
    sunRadius,
    sunCenter: [sunX, sunY] = [0, 0],
  } = FIGURES[exerciseId];
  const side = Math.min(size, CANVAS_SIZE);
  return (
    <View aria-hidden style={[styles.centered, { width: side, height: side }]}>
      <View
        style={[styles.canvas, { transform: [{ scale: side / CANVAS_SIZE }] }]}
      >
        <Drawing roundIndex={roundIndex} roundPosition={roundPosition} />
        <View
          style={[styles.canvas, styles.centered, { left: sunX, top: sunY }]}
        >
          <BreathingSun
            exercise={EXERCISES[exerciseId]}
            roundPosition={roundPosition}
            radius={sunRadius}
          />
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  canvas: {
    position: 'absolute',
    width: CANVAS_SIZE,
    height: CANVAS_SIZE,
    pointerEvents: 'none',
  },
});
