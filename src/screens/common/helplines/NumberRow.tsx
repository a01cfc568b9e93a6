import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { useIsLargeText } from '../../../components/hooks/useIsLargeText';
import { IconButton } from '../../../components/IconButton';
import { AdaptiveInline, Inline, Stack } from '../../../components/Stack';
import { ThemedText } from '../../../components/ThemedText';
import { usePhoneActions } from '../../../hooks/usePhoneActions';
import { radii } from '../../../theme/spacing';

interface NumberRowProps {
  /** The visible text, which contains `phoneNumber`. */
  label: string;
  phoneNumber: string;
  /** Tells screen readers whose number it is. */
  recipientName: string;
  icon: LucideIcon;
  /** False shows the number to copy from the start. */
  isAvailable?: boolean;
  isEmergency?: boolean;
  /** Resolves to whether the other app opened. */
  onOpen(): Promise<boolean>;
}

/** A button that calls or texts, and one that copies. A failure also shows the number in large type. */
export function NumberRow({
  label,
  phoneNumber,
  recipientName,
  icon,
  isAvailable = true,
  isEmergency = false,
  onOpen,
}: NumberRowProps): ReactElement {
  const { copyNumber } = usePhoneActions();
  const isLargeText = useIsLargeText();
  const [hasFailed, setHasFailed] = useState(false);
  const copyLabel = `Copy the number: ${label}`;

  return (
    <Stack gap="sm">
      {isAvailable && (
        <Inline gap="sm">
          <Stack isFlexible>
            <Button
              variant={isEmergency ? 'danger' : 'tonal'}
              size="small"
              icon={isLargeText ? undefined : icon}
              label={label}
              aria-label={`${label}, ${recipientName}`}
              onPress={async () => setHasFailed(!(await onOpen()))}
            />
          </Stack>
          {!hasFailed && !isEmergency && (
            <CopyButton
              icon={Copy}
              label={copyLabel}
              color="primaryText"
              fill="primaryContainer"
              onPress={() => copyNumber(phoneNumber)}
            />
          )}
        </Inline>
      )}
      {(!isAvailable || hasFailed) && (
        <AdaptiveInline gap="sm" justify="space-between">
          <ThemedText selectable variant="heading">
            {phoneNumber}
          </ThemedText>
          <Button
            variant={isEmergency ? 'danger' : 'tonal'}
            size="small"
            icon={Copy}
            label="Copy"
            aria-label={copyLabel}
            onPress={() => copyNumber(phoneNumber)}
          />
        </AdaptiveInline>
      )}
    </Stack>
  );
}

const CopyButton = styled(IconButton)`
  border-radius: ${radii.small}px;
`;
