import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLatestCallback } from '../../components/hooks/useLatestCallback';
import { Stack } from '../../components/Stack';
import {
  ServicesContext,
  useServices,
  type Services,
} from '../../services/Services';

/** Keeps its children mounted, and hides them from sight, touch, screen readers and Android Back while `isLocked`. */
export function ProtectedContent({
  isLocked,
  children,
}: PropsWithChildren<{ isLocked: boolean }>): ReactElement {
  const services = useServices();
  const getIsLocked = useLatestCallback(() => isLocked);
  // A Back handler that subscribes while the app is locked would run before the lock screen's.
  const guardedServices = useMemo<Services>(
    () => ({
      ...services,
      backButton: {
        subscribe: handler =>
          services.backButton.subscribe(() => !getIsLocked() && handler()),
      },
    }),
    [services, getIsLocked],
  );
  return (
    <Stack
      isFlexible
      collapsable={false}
      aria-hidden={isLocked}
      style={isLocked && styles.hidden}
    >
      <ServicesContext value={guardedServices}>{children}</ServicesContext>
    </Stack>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
