import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Card } from '../../components/Card';
import { useIsLargeText } from '../../components/hooks/useIsLargeText';
import { IconCircle } from '../../components/Icon';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { Inline, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import { SESSIONS, type Session } from '../../content/sessions';
import { useSessionAccess } from '../../hooks/useSessionAccess';
import { useAppSelector } from '../../store/hooks';
import { selectNextSession } from '../../store/selectors/course';
import {
  COURSE_TITLE,
  CourseProgressBar,
  CourseProgressText,
} from './CourseProgress';

export function CourseScreen(): ReactElement {
  const navigation = useNavigation();
  const nextSession = useAppSelector(selectNextSession);
  return (
    <Screen header={<TopBar title={COURSE_TITLE} onExit={navigation.goBack} />}>
      <ThemedText color="secondaryText">
        A few minutes each. Go in order, or start with the one you need today.
      </ThemedText>
      <CourseProgressBar />
      <CourseProgressText />
      {SESSIONS.map(session => (
        <SessionCard
          key={session.id}
          session={session}
          isNext={session === nextSession}
        />
      ))}
    </Screen>
  );
}

function SessionCard({
  session,
  isNext,
}: {
  session: Session;
  isNext: boolean;
}): ReactElement {
  const { isCompleted, isLocked, openSession } = useSessionAccess(session.id);
  const isLargeText = useIsLargeText();
  const marker = isCompleted ? (
    <IconCircle icon={Check} tone="success" size="small" />
  ) : (
    <NumberCircle aria-hidden $isFilled={isNext}>
      <ThemedText
        variant="cell"
        weight="semibold"
        color={isNext ? 'onPrimary' : 'primaryText'}
      >
        {session.id}
      </ThemedText>
    </NumberCircle>
  );
  const details = [
    `Session ${session.id}`,
    `${session.minutes} min`,
    isCompleted && 'Done',
    isNext && 'Up next',
  ];
  return (
    <Card isSelected={isNext} onPress={openSession}>
      <Inline gap="md">
        {!isLargeText && marker}
        <Stack isFlexible gap="xs">
          <Inline gap="sm" justify="space-between" wraps>
            <ThemedText
              variant="tag"
              color={isNext ? 'primaryText' : 'secondaryText'}
            >
              {details.filter(Boolean).join(' · ')}
            </ThemedText>
            {isLocked && <Tag label="Pro" />}
          </Inline>
          <ThemedText variant="label">{session.title}</ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {session.summary}
          </ThemedText>
        </Stack>
      </Inline>
    </Card>
  );
}

const NumberCircle = styled.View<{ $isFilled: boolean }>`
  width: 36px;
  height: 36px;
  border-radius: 18px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme, $isFilled }) =>
    theme.colors[$isFilled ? 'primary' : 'primaryContainer']};
`;
