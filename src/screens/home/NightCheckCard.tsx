import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { getNightDate, isMorning } from '../../domain/nightChecks';
import { useClockValue } from '../../hooks/useClockValue';
import { useIsUpcoming } from '../../hooks/useCount';
import { useAppSelector } from '../../store/hooks';
import {
  selectCurrentStreak,
  selectNightDates,
} from '../../store/selectors/nightChecks';
import { formatStreak } from '../common/StreakCard';
import { getCheckTitle } from '../nightCheck/nightLabels';
import { RecentNights } from '../nightCheck/RecentNights';

export function NightCheckCard(): ReactElement {
  const navigation = useNavigation();
  const openDate = useClockValue(getNightDate);
  const title = useClockValue(getCheckTitle);
  const isClosingSoon = useClockValue(isMorning);
  const isUpcoming = useIsUpcoming();
  const hasChecks = useAppSelector(state => selectNightDates(state).length > 0);
  const isSaved = useAppSelector(state => openDate in state.nightChecks);
  const streak = useAppSelector(state => selectCurrentStreak(state, openDate));
  const isOptional = isUpcoming && !hasChecks;

  function getSubtitle(): string {
    if (isOptional) {
      return 'Start whenever you like';
    }
    if (isSaved) {
      return `Saved · ${formatStreak(streak)}`;
    }
    if (isClosingSoon) {
      return streak > 0
        ? `Until noon · ${formatStreak(streak)}`
        : 'Open until noon';
    }
    return hasChecks ? formatStreak(streak) : 'A minute to close the day';
  }

  return (
    <Card gap="md" onPress={() => navigation.navigate('NightCheck')}>
      <Row
        icon={Moon}
        tone={isSaved ? 'success' : 'primary'}
        title={title}
        subtitle={getSubtitle()}
        trailing={<Icon icon={ChevronRight} color="secondaryText" />}
      />
      {!isOptional && <RecentNights openDate={openDate} />}
    </Card>
  );
}
