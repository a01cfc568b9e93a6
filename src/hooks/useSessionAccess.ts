import { useNavigation } from '@react-navigation/native';
import { canOpenSession } from '../domain/freeLimits';
import { useAppSelector } from '../store/hooks';
import { selectIsSessionCompleted } from '../store/selectors/course';
import { useIsPro } from './useIsPro';
import { usePaywall } from './usePaywall';

export interface SessionAccess {
  isCompleted: boolean;
  isLocked: boolean;
  /** Opens the session, or the paywall and then, with Pro, the session. */
  openSession(): void;
}

export function useSessionAccess(sessionId: number): SessionAccess {
  const navigation = useNavigation();
  const openPaywall = usePaywall();
  const isCompleted = useAppSelector(state =>
    selectIsSessionCompleted(state, sessionId),
  );
  const isLocked = !canOpenSession(sessionId, isCompleted, useIsPro());

  function openPlayer(): void {
    navigation.navigate('Session', { sessionId });
  }

  return {
    isCompleted,
    isLocked,
    openSession: isLocked
      ? () => openPaywall('sessions', openPlayer)
      : openPlayer,
  };
}
