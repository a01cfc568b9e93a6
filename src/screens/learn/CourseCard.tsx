import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { AdaptiveInline, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import { useSessionAccess } from '../../hooks/useSessionAccess';
import { useAppSelector } from '../../store/hooks';
import { selectNextSession } from '../../store/selectors/course';
import {
  COURSE_TITLE,
  CourseProgressBar,
  CourseProgressText,
} from './CourseProgress';

export function CourseCard(): ReactElement {
  const navigation = useNavigation();
  const session = useAppSelector(selectNextSession);
  return (
    <Card gap="md">
      <AdaptiveInline gap="sm" justify="space-between">
        <Tag label={COURSE_TITLE} />
        <CourseProgressText />
      </AdaptiveInline>
      <Stack>
        <ThemedText role="heading" variant="heading">
          {session?.title ?? 'You finished the course'}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText">
          {session
            ? `Session ${session.id} · ${session.minutes} min`
            : 'Every session is yours to reread.'}
        </ThemedText>
      </Stack>
      <CourseProgressBar />
      <ButtonRow>
        {session && <ContinueButton sessionId={session.id} />}
        <Button
          variant={session ? 'text' : 'tonal'}
          size="small"
          label="All sessions"
          onPress={() => navigation.navigate('Course')}
        />
      </ButtonRow>
    </Card>
  );
}

function ContinueButton({ sessionId }: { sessionId: number }): ReactElement {
  const { isLocked, openSession } = useSessionAccess(sessionId);
  const unlockedLabel = sessionId === 1 ? 'Start' : 'Continue';
  return (
    <Button
      size="small"
      icon={isLocked ? undefined : Play}
      label={isLocked ? 'Open with Pro' : unlockedLabel}
      onPress={openSession}
    />
  );
}
