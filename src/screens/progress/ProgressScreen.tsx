import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import {
  HeaderTitle,
  IllustratedHeader,
} from '../../components/scene/IllustratedHeader';
import { PanelScreen } from '../../components/screen/PanelScreen';
import { countResistedUrges } from '../../domain/urgeInsights';
import { useElapsedDays, useIsUpcoming } from '../../hooks/useCount';
import { useAppSelector } from '../../store/hooks';
import { selectNightDates } from '../../store/selectors/nightChecks';
import { StreakCard } from '../common/StreakCard';
import { BadgesCard } from './BadgesCard';
import { FigureRow } from './FigureRow';
import { InsightsCard } from './InsightsCard';
import { MilestonesCard } from './MilestonesCard';
import { RunsCard } from './RunsCard';
import { EmptyUrgeChartCard, UrgeChartCard } from './UrgeChartCard';
import { useFocusedUrgeLogs } from './useFocusedUrgeLogs';

export function ProgressScreen(): ReactElement {
  const navigation = useNavigation();
  const isUpcoming = useIsUpcoming();
  const elapsedDays = useElapsedDays();
  const checkCount = useAppSelector(selectNightDates).length;
  const urgeLogs = useFocusedUrgeLogs();
  const resistedCount = useMemo(() => countResistedUrges(urgeLogs), [urgeLogs]);

  return (
    <PanelScreen
      header={
        <IllustratedHeader>
          <HeaderTitle
            title="Progress"
            subtitle={
              isUpcoming ? 'Ready for when you start' : 'Every day still counts'
            }
          />
        </IllustratedHeader>
      }
    >
      <FigureRow
        figures={[
          { value: elapsedDays, noun: 'day', suffix: 'apart' },
          { value: resistedCount, noun: 'urge', suffix: 'not acted on' },
          { value: checkCount, noun: 'check', suffix: 'done' },
        ]}
      />
      {urgeLogs.length > 0 ? (
        <UrgeChartCard urgeLogs={urgeLogs} />
      ) : (
        <EmptyUrgeChartCard />
      )}
      <MilestonesCard />
      <StreakCard onPress={() => navigation.navigate('PastChecks')} />
      <InsightsCard urgeLogs={urgeLogs} />
      <BadgesCard />
      <RunsCard />
    </PanelScreen>
  );
}
