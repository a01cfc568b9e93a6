import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { contentColumnStyle } from '../../components/screen/ContentColumn';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { ThemedText } from '../../components/ThemedText';
import type { IncidentEntry } from '../../domain/records';
import { spacing } from '../../theme/spacing';
import { COLLECTION_LABELS } from './collectionLabels';
import { IncidentHeading } from './IncidentHeading';

function renderEntry({
  item,
}: ListRenderItemInfo<IncidentEntry>): ReactElement {
  return (
    <Card style={styles.card}>
      <IncidentHeading entry={item} variant="heading" />
      <ThemedText variant="reading">{item.body}</ThemedText>
    </Card>
  );
}

/** Shows `entries` in full, with no control that edits, deletes or leads to the paywall. */
export function IncidentReader({
  entries,
}: {
  entries: IncidentEntry[];
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      isScrollable={false}
      header={
        <TopBar
          title={COLLECTION_LABELS.incidentEntries.title}
          onExit={navigation.goBack}
        />
      }
      footer={<Button label="Done reading" onPress={navigation.goBack} />}
    >
      <FlatList
        data={entries}
        renderItem={renderEntry}
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        windowSize={5}
        contentContainerStyle={[contentColumnStyle, styles.content]}
        ListHeaderComponent={
          <ThemedText color="secondaryText" style={styles.introduction}>
            In your own words. One entry may be enough for now.
          </ThemedText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  introduction: { marginBottom: spacing.lg },
  card: { marginBottom: spacing.md, padding: spacing.xl },
});
