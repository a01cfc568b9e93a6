import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../../components/Icon';
import { Inline, Stack } from '../../../components/Stack';
import { ThemedText } from '../../../components/ThemedText';
import { usePhoneActions } from '../../../hooks/usePhoneActions';
import { radii, spacing } from '../../../theme/spacing';
import { NumberRow } from './NumberRow';

interface EmergencyCardProps {
  /** Undefined where the app lists no number. */
  emergencyNumber: string | undefined;
  canCall: boolean;
}

export function EmergencyCard({
  emergencyNumber,
  canCall,
}: EmergencyCardProps): ReactElement {
  const { callNumber } = usePhoneActions();
  return (
    <Container gap="md">
      <Inline gap="sm">
        <Icon icon={TriangleAlert} color="danger" />
        <ThemedText role="heading" variant="label" color="danger">
          In danger right now?
        </ThemedText>
      </Inline>
      {emergencyNumber === undefined ? (
        <ThemedText>Call your local emergency number.</ThemedText>
      ) : (
        <NumberRow
          label={`Call ${emergencyNumber}`}
          phoneNumber={emergencyNumber}
          recipientName="emergency services"
          icon={Phone}
          isAvailable={canCall}
          isEmergency
          onOpen={() => callNumber(emergencyNumber)}
        />
      )}
    </Container>
  );
}

const Container = styled(Stack)`
  padding: ${spacing.lg}px;
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.dangerContainer};
`;
