import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { SceneScreen } from '../../components/screen/SceneScreen';
import { TopBar } from '../../components/screen/TopBar';
import { Inline, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import { getMilestone } from '../../content/milestones';
import { useAddRecord } from '../../hooks/useAddRecord';
import { spacing } from '../../theme/spacing';
import { getNounForm } from '../../utils/formatCount';
import { useMilestoneDisplay } from '../common/useMilestoneDisplay';

export function MilestoneScreen({
  route,
}: StaticScreenProps<{ days: number }>): ReactElement {
  const navigation = useNavigation();
  const { days, title, note } = getMilestone(route.params.days);
  const { isScreenVisible, elapsedDays, markShown } = useMilestoneDisplay();
  const { isLocked: needsPro, addRecord } = useAddRecord('journalEntries');
  // False for a milestone of an earlier run, and for a notification delivered before a contact.
  const isReached = elapsedDays >= days;

  useEffect(() => {
    if (isScreenVisible && isReached) {
      markShown(days);
    }
  }, [isScreenVisible, isReached, days, markShown]);

  return (
    <SceneScreen
      header={<TopBar isOnScene exitKind="close" onExit={navigation.goBack} />}
      sunRise={isReached ? 1.6 : 0}
      skyContent={
        <Stack accessible align="center">
          <DayCount variant="counter" color="onScene">
            {days}
          </DayCount>
          <ThemedText variant="subtitle" weight="medium" color="onScene">
            {getNounForm(days, 'day')} apart
          </ThemedText>
        </Stack>
      }
    >
      <Note gap="md" align="center">
        {!isReached && <Tag label="Still ahead in this count" tone="scene" />}
        <ThemedText role="heading" variant="title" color="onScene">
          {title}
        </ThemedText>
        <ThemedText variant="reading" color="onScene" align="center">
          {note}
        </ThemedText>
        <ThemedText variant="caption" color="onScene" align="center">
          A common pattern, not a promise.
        </ThemedText>
      </Note>
      {/* Not a footer, which would cover the note on a short screen. */}
      <Stack gap="sm">
        <Button
          variant="scenePrimary"
          label="Keep going"
          onPress={navigation.goBack}
        />
        <Inline justify="center">
          <WriteButton
            variant="sceneText"
            label="Write about today"
            onPress={addRecord}
          />
          {needsPro && <Tag label="Pro" tone="scene" />}
        </Inline>
      </Stack>
    </SceneScreen>
  );
}

const DayCount = styled(ThemedText)`
  font-size: 80px;
  line-height: 96px;
`;

const Note = styled(Stack)`
  padding-bottom: ${spacing.xl}px;
`;

const WriteButton = styled(Button)`
  flex-shrink: 1;
`;
