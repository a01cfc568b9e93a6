import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Card } from '../../../components/Card';
import { Grid } from '../../../components/Grid';
import { Screen } from '../../../components/screen/Screen';
import { TopBar } from '../../../components/screen/TopBar';
import { Stack } from '../../../components/Stack';
import { ThemedText } from '../../../components/ThemedText';
import {
  EXERCISE_IDS,
  EXERCISES,
  type ExerciseId,
} from '../../../content/exercises';
import { getTotalSeconds } from '../../../domain/exerciseTiming';
import { radii, spacing } from '../../../theme/spacing';
import { ExerciseFigure } from './figures/ExerciseFigure';
import { NightBackdrop } from './NightBackdrop';

type ExerciseChooserScreenProps = StaticScreenProps<
  | {
      /** Makes the exercise return to the screen that opened the chooser. */
      closesOnChoice?: boolean;
    }
  | undefined
>;

const THUMBNAIL_SIZE = 116;
const THUMBNAIL_ROUND_INDEX = 1;
/** For each figure, the round position that shows it best when still. */
const THUMBNAIL_POSITIONS: Record<ExerciseId, number> = {
  counting: 1.1,
  box: 1.6,
  humming: 1.55,
  tension: 0.9,
};

export function ExerciseChooserScreen({
  route,
}: ExerciseChooserScreenProps): ReactElement {
  const navigation = useNavigation();

  function openExercise(exerciseId: ExerciseId): void {
    if (route.params?.closesOnChoice) {
      navigation.dispatch(StackActions.replace('Exercise', { exerciseId }));
    } else {
      navigation.navigate('Exercise', { exerciseId });
    }
  }

  return (
    <Screen
      gap="lg"
      header={<TopBar title="Calming exercises" onExit={navigation.goBack} />}
    >
      <ThemedText color="secondaryText" align="center">
        Pick whichever sounds easiest. You can stop at any time.
      </ThemedText>
      <Grid>
        {EXERCISE_IDS.map(id => (
          <ExerciseCard
            key={id}
            exerciseId={id}
            onPress={() => openExercise(id)}
          />
        ))}
      </Grid>
    </Screen>
  );
}

function ExerciseCard({
  exerciseId,
  onPress,
}: {
  exerciseId: ExerciseId;
  onPress(): void;
}): ReactElement {
  const exercise = EXERCISES[exerciseId];
  const [roundPosition] = useState(
    () => new Animated.Value(THUMBNAIL_POSITIONS[exerciseId]),
  );
  return (
    <Card gap="xs" style={styles.card} onPress={onPress}>
      <Thumbnail>
        <NightBackdrop />
        <ExerciseFigure
          exerciseId={exerciseId}
          size={THUMBNAIL_SIZE}
          roundIndex={THUMBNAIL_ROUND_INDEX}
          roundPosition={roundPosition}
        />
      </Thumbnail>
      <Stack style={styles.text}>
        <ThemedText variant="smallLabel" weight="semibold">
          {exercise.title}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText">
          {exercise.summary}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText">
          About {Math.round(getTotalSeconds(exercise) / 60)} min
        </ThemedText>
      </Stack>
    </Card>
  );
}

const Thumbnail = styled.View`
  align-items: center;
  padding: ${spacing.lg}px 0;
  border-radius: ${radii.small}px;
  overflow: hidden;
`;

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.xs },
  text: { padding: spacing.sm },
});
