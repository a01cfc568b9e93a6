import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ThemedText } from '../../components/ThemedText';
import { isAfterRecentContact } from '../../domain/runs';
import { useClockValue } from '../../hooks/useClockValue';
import { useCurrentRun, useIsUpcoming } from '../../hooks/useCount';
import { ContactSheet } from '../common/ContactSheet';

/** Follows the answer "No". Contact cannot be reported before the count starts. */
export function ContactOffer(): ReactElement | null {
  const run = useCurrentRun();
  const isUpcoming = useIsUpcoming();
  const isReported = useClockValue(now => isAfterRecentContact(run, now));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isUpcoming) {
    return null;
  }
  return (
    <Card gap="md">
      <ThemedText variant="smallLabel" weight="regular">
        {isReported
          ? 'Your new count has already started, and this still counts as a check.'
          : 'This still counts as a check. Your count only starts again if you say so.'}
      </ThemedText>
      <Button
        variant="tonal"
        size="small"
        label="We were in touch"
        onPress={() => setIsSheetOpen(true)}
      />
      <ContactSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
