import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { Divider } from '../../components/RowGroup';
import { getVisibleRuns } from '../../domain/runHistory';
import { useIsPro } from '../../hooks/useIsPro';
import { RunSummary } from './RunSummary';
import { SectionCard } from './SectionCard';
import { useRuns } from './useRuns';

const PREVIEW_RUN_COUNT = 2;

export function RunsCard(): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { runs, now } = useRuns();
  const shownRuns = getVisibleRuns(
    runs.slice(0, PREVIEW_RUN_COUNT),
    now,
    isPro,
  );
  return (
    <SectionCard
      title="Your counts"
      onPress={() => navigation.navigate('Runs')}
    >
      {shownRuns.map((run, index) => (
        <Fragment key={run.id}>
          {index > 0 && <Divider />}
          <RunSummary run={run} now={now} />
        </Fragment>
      ))}
    </SectionCard>
  );
}
