import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { useIsLargeText } from '../../components/hooks/useIsLargeText';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Inline, Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { usePausableTimer } from '../../hooks/usePausableTimer';
import { useServices } from '../../services/Services';
import { useAppStore } from '../../store/hooks';
import { formatCount } from '../../utils/formatCount';
import { formatMinutesAndSeconds } from '../../utils/formatDuration';

const CONTROLS = {
  idle: { label: 'Start timer', icon: Play },
  running: { label: 'Pause', icon: Pause },
  paused: { label: 'Resume', icon: Play },
  finished: { label: 'Go again', icon: RotateCcw },
};

/** An optional countdown. It never blocks the next step. */
export function SessionTimer({
  durationSeconds,
}: {
  durationSeconds: number;
}): ReactElement {
  const { deviceControls } = useServices();
  const store = useAppStore();
  const { status, elapsedSeconds, start, pause } = usePausableTimer({
    durationSeconds,
  });
  const isRunning = status === 'running';
  const isFinished = status === 'finished';
  const remainingSeconds = durationSeconds - elapsedSeconds;
  const digitWidth = useIsLargeText() ? 25 : 18;
  useAnnouncement(isFinished ? 'Time is up' : undefined);
  useKeepAwake(isRunning);

  useEffect(() => {
    if (isFinished && store.getState().preferences.hapticsOn) {
      deviceControls.playHapticCue();
    }
  }, [deviceControls, store, isFinished]);

  return (
    <Stack align="center" gap="xs">
      <ProgressRing
        size={140}
        strokeWidth={6}
        progress={remainingSeconds / durationSeconds}
      >
        <Inline
          accessible
          role="timer"
          aria-label={
            isFinished
              ? 'Time is up'
              : `${formatCount(remainingSeconds, 'second')} left`
          }
        >
          {isFinished ? (
            <Icon icon={Check} color="primaryText" size={44} />
          ) : (
            [...formatMinutesAndSeconds(remainingSeconds)].map(
              (character, index) => (
                <CharacterCell
                  key={index}
                  $width={character === ':' ? digitWidth / 2 : digitWidth}
                >
                  <ThemedText variant="title">{character}</ThemedText>
                </CharacterCell>
              ),
            )
          )}
        </Inline>
      </ProgressRing>
      <Button
        variant="text"
        size="small"
        {...CONTROLS[status]}
        onPress={isRunning ? pause : start}
      />
    </Stack>
  );
}

/** Poppins has no tabular figures, so each character has a fixed width. */
const CharacterCell = styled.View<{ $width: number }>`
  align-items: center;
  width: ${({ $width }) => $width}px;
`;
