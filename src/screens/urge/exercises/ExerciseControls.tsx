import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Grid } from '../../../components/Grid';
import type { PausableTimer } from '../../../hooks/usePausableTimer';

interface ExerciseControlsProps {
  timer: PausableTimer;
  onExit(): void;
}

const TIMER_BUTTONS = {
  running: { label: 'Pause', icon: Pause },
  paused: { label: 'Resume', icon: Play },
  finished: { label: 'Go again', icon: RotateCcw },
};

export function ExerciseControls({
  timer: { status, start, pause },
  onExit,
}: ExerciseControlsProps): ReactElement {
  if (status === 'idle') {
    return (
      <Button
        variant="scenePrimary"
        icon={Play}
        label="Start"
        onPress={start}
      />
    );
  }
  // Equal columns keep the buttons in place when their labels change.
  return (
    <Grid gap="sm">
      <Button
        variant="sceneTonal"
        {...TIMER_BUTTONS[status]}
        onPress={status === 'running' ? pause : start}
      />
      <Button
        variant="scenePrimary"
        label={status === 'finished' ? 'Done' : 'Stop'}
        onPress={onExit}
      />
    </Grid>
  );
}
