import exercises from './exercises.json';

export type ExerciseId = keyof typeof exercises;

export interface ExercisePhase {
  seconds: number;
  /** The size of the figure when the phase ends, from 0 (smallest) to 1 (largest). */
  endSize: number;
  /** One per round. A shorter list repeats. */
  labels: string[];
  /** One per round. A shorter list repeats. */
  hints: string[];
}

export interface Exercise {
  title: string;
  summary: string;
  instruction: string;
  caution: string;
  /** The user's word for one round, such as "Breath". */
  roundName: string;
  roundCount: number;
  phases: ExercisePhase[];
}

export const EXERCISES: Record<ExerciseId, Exercise> = exercises;

export const EXERCISE_IDS = Object.keys(exercises) as ExerciseId[];
