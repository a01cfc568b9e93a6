import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { getRunDuration, isAfterRecentContact } from '../../domain/runs';
import { useClockValue } from '../../hooks/useClockValue';
import { useCurrentRun } from '../../hooks/useCount';
import { useServices } from '../../services/Services';
import { useAppSelector } from '../../store/hooks';
import { selectPreviousRun } from '../../store/selectors/runs';
import { formatCount } from '../../utils/formatCount';

const SLIP_SESSION_ID = 3;

export function AfterContactCard(): ReactElement | null {
  const navigation = useNavigation();
  const { clock } = useServices();
  const run = useCurrentRun();
  const previousRun = useAppSelector(selectPreviousRun);
  const isRecent = useClockValue(now => isAfterRecentContact(run, now));
  if (!isRecent || previousRun === undefined) {
    return null;
  }
  const { days } = getRunDuration(previousRun, clock.now());
  return (
    <Card gap="md">
      <Row
        icon={HeartHandshake}
        title={
          days > 0
            ? `Your ${formatCount(days, 'day')} still happened`
            : 'Starting again counts'
        }
        subtitle="What you learned comes with you. Go gently today."
      />
      <Button
        variant="tonal"
        size="small"
        label="Read “If you slip”"
        onPress={() =>
          navigation.navigate('Session', { sessionId: SLIP_SESSION_ID })
        }
      />
    </Card>
  );
}
