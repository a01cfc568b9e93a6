import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { SceneScreen } from '../../components/screen/SceneScreen';
import { TopBar } from '../../components/screen/TopBar';
import { ThemedText } from '../../components/ThemedText';
import { getSession, SESSIONS, type Session } from '../../content/sessions';
import { usePaywall } from '../../hooks/usePaywall';
import { useSessionAccess } from '../../hooks/useSessionAccess';
import { useAppSelector } from '../../store/hooks';
import { selectCompletedSessionCount } from '../../store/selectors/course';
import { CourseProgressBar, CourseProgressText } from './CourseProgress';
import { SessionPlayer } from './SessionPlayer';

export function SessionScreen({
  route,
}: StaticScreenProps<{ sessionId: number }>): ReactElement {
  const session = getSession(route.params.sessionId);
  const { isLocked } = useSessionAccess(session.id);
  const [isFinished, setIsFinished] = useState(false);
  if (isLocked) {
    return <LockedSession session={session} />;
  }
  return isFinished ? (
    <FinishedSession session={session} />
  ) : (
    <SessionPlayer session={session} onComplete={() => setIsFinished(true)} />
  );
}

function SkyTitle({
  overline,
  title,
}: {
  overline: string;
  title: string;
}): ReactElement {
  return (
    <>
      <ThemedText variant="label" color="onScene" align="center">
        {overline}
      </ThemedText>
      <ThemedText
        role="heading"
        variant="subtitle"
        color="onScene"
        align="center"
      >
        {title}
      </ThemedText>
    </>
  );
}

/** The player replaces this view as soon as the user has Pro. */
function LockedSession({ session }: { session: Session }): ReactElement {
  const navigation = useNavigation();
  const openPaywall = usePaywall();
  return (
    <SceneScreen
      sunRise={0.2}
      header={<TopBar isOnScene exitKind="close" onExit={navigation.goBack} />}
      skyContent={
        <SkyTitle overline="Part of Morrow Pro" title={session.title} />
      }
      footer={
        <Button
          variant="scenePrimary"
          label="Open with Pro"
          onPress={() => openPaywall('sessions')}
        />
      }
    >
      <ThemedText variant="reading" color="onScene" align="center">
        {session.summary}
      </ThemedText>
    </SceneScreen>
  );
}

function FinishedSession({ session }: { session: Session }): ReactElement {
  const navigation = useNavigation();
  const progress =
    useAppSelector(selectCompletedSessionCount) / SESSIONS.length;
  useAnnouncement('Session complete');
  return (
    <SceneScreen
      sunRise={progress}
      skyContent={
        <SkyTitle overline="Session complete" title={session.takeaway} />
      }
      footer={
        <Button
          variant="scenePrimary"
          label="Done"
          onPress={navigation.goBack}
        />
      }
    >
      <ThemedText variant="label" color="onScene" align="center">
        {session.title}
      </ThemedText>
      <CourseProgressBar isOnScene />
      <CourseProgressText color="onScene" align="center" />
    </SceneScreen>
  );
}
