import type { ReactElement } from 'react';
import { SegmentedProgress } from '../../components/SegmentedProgress';
import { ThemedText, type ThemedTextProps } from '../../components/ThemedText';
import { SESSIONS } from '../../content/sessions';
import { useAppSelector } from '../../store/hooks';
import { selectCompletedSessionCount } from '../../store/selectors/course';

export const COURSE_TITLE = 'The first weeks';

export function CourseProgressBar({
  isOnScene,
}: {
  isOnScene?: boolean;
}): ReactElement {
  return (
    <SegmentedProgress
      label="Sessions done"
      segmentCount={SESSIONS.length}
      filledCount={useAppSelector(selectCompletedSessionCount)}
      isOnScene={isOnScene}
    />
  );
}

export function CourseProgressText(textProps: ThemedTextProps): ReactElement {
  const completedCount = useAppSelector(selectCompletedSessionCount);
  return (
    <ThemedText variant="caption" color="secondaryText" {...textProps}>
      {completedCount} of {SESSIONS.length} done
    </ThemedText>
  );
}
