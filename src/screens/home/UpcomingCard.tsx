import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useDateFormatter } from '../../components/SystemSettings';
import { useCurrentRun, useProfile } from '../../hooks/useCount';
import { formatCount } from '../../utils/formatCount';
import { SafetyPlanRow } from '../common/SafetyPlanRow';

/** What Home shows in place of the goal before the count starts. */
export function UpcomingCard(): ReactElement {
  const navigation = useNavigation();
  const { formatDateAs } = useDateFormatter();
  const { goalDays } = useProfile();
  const { startAt } = useCurrentRun();
  const goalText =
    goalDays === null ? 'No end date' : `Goal: ${formatCount(goalDays, 'day')}`;
  return (
    <RowGroup>
      <Row
        icon={CalendarClock}
        title={formatDateAs('weekdayDate', startAt)}
        subtitle={`${formatDateAs('time', startAt)} · ${goalText}`}
        accessibilityHint="Changes the start"
        onPress={() => navigation.navigate('EditCount')}
      />
      <SafetyPlanRow />
    </RowGroup>
  );
}
