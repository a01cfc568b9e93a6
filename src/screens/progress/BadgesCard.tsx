import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BadgeMedal } from './BadgeMedal';
import { MEDAL_COUNT, MedalRow, useMedalSize } from './MedalRow';
import { SectionCard } from './SectionCard';
import { useBadgeList } from './useBadgeList';

export function BadgesCard(): ReactElement {
  const navigation = useNavigation();
  const medalSize = useMedalSize();
  const { entries, summary } = useBadgeList();
  return (
    <SectionCard
      title="Badges"
      summary={summary}
      onPress={() => navigation.navigate('Badges')}
    >
      <MedalRow>
        {entries.slice(0, MEDAL_COUNT).map(({ id, earnedAt }) => (
          <BadgeMedal
            key={id}
            badgeId={id}
            isEarned={earnedAt !== null}
            size={medalSize}
          />
        ))}
      </MedalRow>
    </SectionCard>
  );
}
