import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { contentColumnStyle } from '../../components/screen/ContentColumn';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import type { Run } from '../../domain/records';
import { getRunTotals, getVisibleRuns } from '../../domain/runHistory';
import { getRunLength } from '../../domain/runs';
import { splitDuration } from '../../domain/time';
import { useIsPro } from '../../hooks/useIsPro';
import { spacing } from '../../theme/spacing';
import { HiddenHistoryRow } from '../common/HiddenHistoryRow';
import { FigureRow } from './FigureRow';
import { RunSummary } from './RunSummary';
import { UndoContactButton } from './UndoContactButton';
import { useRuns } from './useRuns';

export function RunsScreen(): ReactElement {
  const navigation = useNavigation();
  const { runs, now } = useRuns();
  const visibleRuns = getVisibleRuns(runs, now, useIsPro());
  const { longestMs, totalMs } = getRunTotals(runs, now);
  const hasEndedRun = runs.length > 1;

  function renderRun({ item: run }: { item: Run }): ReactElement {
    return (
      <Card gap="md">
        <RunSummary run={run} now={now} />
        {hasEndedRun && (
          <ProgressBar
            label="Length compared with your longest count"
            progress={getRunLength(run, now) / Math.max(longestMs, 1)}
          />
        )}
        {run.endNote !== null && <ThemedText>{run.endNote}</ThemedText>}
        {run.endAt === null && hasEndedRun && <UndoContactButton run={run} />}
      </Card>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<TopBar title="Your counts" onExit={navigation.goBack} />}
    >
      <FlatList
        data={visibleRuns}
        renderItem={renderRun}
        contentContainerStyle={[contentColumnStyle, styles.content]}
        ListHeaderComponent={
          <FigureRow
            figures={[
              {
                value: splitDuration(longestMs).days,
                noun: 'day',
                suffix: 'in your longest',
              },
              {
                value: splitDuration(totalMs).days,
                noun: 'day',
                suffix: 'in all',
              },
            ]}
          />
        }
        ListFooterComponent={
          <Stack gap="lg">
            <HiddenHistoryRow
              count={runs.length - visibleRuns.length}
              noun="count"
            />
            <ThemedText variant="caption" color="secondaryText" align="center">
              {hasEndedRun
                ? 'Every one of these days still happened.'
                : 'If you ever start again, these days stay in your total.'}
            </ThemedText>
          </Stack>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});
