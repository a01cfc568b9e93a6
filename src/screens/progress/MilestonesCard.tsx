import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getMilestone } from '../../content/milestones';
import { MEDAL_COUNT, MedalRow, useMedalSize } from './MedalRow';
import { MilestoneMedal } from './MilestoneMedal';
import { SectionCard } from './SectionCard';
import { useMilestoneTimeline } from './useMilestoneTimeline';

export function MilestonesCard(): ReactElement {
  const navigation = useNavigation();
  const medalSize = useMedalSize();
  const { entries, nextProgress } = useMilestoneTimeline();
  const nextEntry = entries.find(({ status }) => status === 'next');
  const reachedCount = entries.filter(
    ({ status }) => status === 'reached',
  ).length;
  // The window ends one past the next milestone.
  const shownEntries = entries
    .slice(0, Math.max(MEDAL_COUNT, reachedCount + 2))
    .slice(-MEDAL_COUNT);
  const summary = nextEntry
    ? `Next: ${getMilestone(nextEntry.days).title.toLowerCase()}`
    : 'You have passed every milestone';

  return (
    <SectionCard
      title="Milestones"
      summary={summary}
      onPress={() => navigation.navigate('Milestones')}
    >
      <MedalRow>
        {shownEntries.map(entry => (
          <MilestoneMedal
            key={entry.days}
            entry={entry}
            nextProgress={nextProgress}
            size={medalSize}
          />
        ))}
      </MedalRow>
    </SectionCard>
  );
}
