import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useIsLargeText } from '../../../components/hooks/useIsLargeText';
import { Icon } from '../../../components/Icon';
import { ContentColumn } from '../../../components/screen/ContentColumn';
import { FormScrollView } from '../../../components/screen/FormScrollView';
import { ScreenFrame } from '../../../components/screen/ScreenFrame';
import { TopBar } from '../../../components/screen/TopBar';
import { SegmentedProgress } from '../../../components/SegmentedProgress';
import { Stack } from '../../../components/Stack';
import { ThemedText } from '../../../components/ThemedText';
import { EXERCISES, type ExerciseId } from '../../../content/exercises';
import {
  getExercisePosition,
  getTotalSeconds,
} from '../../../domain/exerciseTiming';
import { usePausableTimer } from '../../../hooks/usePausableTimer';
import { spacing } from '../../../theme/spacing';
import { formatMinutesAndSeconds } from '../../../utils/formatDuration';
import { ExerciseControls } from './ExerciseControls';
import { ExerciseFigure } from './figures/ExerciseFigure';
import { HapticsSwitch } from './HapticsSwitch';
import { NightBackdrop } from './NightBackdrop';
import { useExerciseCues } from './useExerciseCues';
import { useRoundPosition } from './useRoundPosition';

type ExerciseScreenProps = StaticScreenProps<{
  exerciseId: ExerciseId;
  /** Skips the opening instruction. */
  startsAtOnce?: boolean;
}>;

export function ExerciseScreen({
  route: {
    params: { exerciseId, startsAtOnce },
  },
}: ExerciseScreenProps): ReactElement {
  const navigation = useNavigation();
  const { width, height } = useSafeAreaFrame();
  // Large text takes height from the figure, so that the phase label stays in view.
  const heightFraction = useIsLargeText() ? 0.25 : 0.38;
  const exercise = EXERCISES[exerciseId];
  const { title, instruction, caution, roundName, roundCount } = exercise;
  const totalSeconds = getTotalSeconds(exercise);
  const timer = usePausableTimer({
    durationSeconds: totalSeconds,
    startsOnMount: startsAtOnce,
  });
  const { status, elapsedSeconds } = timer;
  const position = getExercisePosition(exercise, elapsedSeconds);
  const roundPosition = useRoundPosition(exercise, timer);
  const { label, hint } = {
    idle: { label: 'Get comfortable', hint: instruction },
    running: position,
    paused: { label: 'Paused', hint: 'Take all the time you need' },
    finished: {
      label: 'Finished',
      hint: 'Notice how you feel, whatever it is',
    },
  }[status];
  useExerciseCues(status, label);

  const isUnderway = status === 'running' || status === 'paused';
  const roundNumber = status === 'idle' ? 0 : position.roundIndex + 1;
  const timeLeft = formatMinutesAndSeconds(totalSeconds - elapsedSeconds);
  return (
    <ScreenFrame
      background="hillFront"
      hasSky
      footer={<ExerciseControls timer={timer} onExit={navigation.goBack} />}
    >
      <NightBackdrop />
      <TopBar
        title={title}
        exitKind="close"
        isOnScene
        trailing={<HapticsSwitch />}
        onExit={navigation.goBack}
      />
      <FormScrollView alwaysBounceVertical={false}>
        <Content gap="sm" align="center" justify="space-evenly">
          <ExerciseFigure
            exerciseId={exerciseId}
            size={Math.min(width - spacing.xxxl, height * heightFraction)}
            roundIndex={position.roundIndex}
            roundPosition={roundPosition}
          >
            {isUnderway && (
              <ThemedText variant="display" weight="semibold" color="onSun">
                {position.phaseSecondsLeft}
              </ThemedText>
            )}
            {status === 'finished' && (
              <Icon icon={Check} color="onSun" size={40} />
            )}
          </ExerciseFigure>
          <Stack gap="xs">
            <ThemedText
              role="heading"
              variant="title"
              color="onScene"
              align="center"
            >
              {label}
            </ThemedText>
            <ThemedText color="onScene" align="center">
              {hint}
            </ThemedText>
          </Stack>
          {isUnderway && (
            <Stack gap="sm" align="center">
              <ProgressTrack>
                <SegmentedProgress
                  label="Progress"
                  segmentCount={roundCount}
                  filledCount={roundNumber}
                  isOnScene
                />
              </ProgressTrack>
              <ThemedText variant="caption" color="onScene" align="center">
                {roundName} {roundNumber} of {roundCount} · {timeLeft} left
              </ThemedText>
            </Stack>
          )}
          {status !== 'finished' && (
            <ThemedText variant="caption" color="onScene" align="center">
              {caution}
            </ThemedText>
          )}
        </Content>
      </FormScrollView>
    </ScreenFrame>
  );
}

const Content = styled(ContentColumn)`
  flex-grow: 1;
`;

const ProgressTrack = styled.View`
  width: 220px;
`;
