import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { DOCUMENTS, type DocumentId } from '../../content/documents';

export function DocumentScreen({
  route,
}: StaticScreenProps<{ documentId: DocumentId }>): ReactElement {
  const navigation = useNavigation();
  const { title, summary, sections } = DOCUMENTS[route.params.documentId];
  return (
    <Screen
      gap="xxl"
      header={<TopBar title={title} onExit={navigation.goBack} />}
    >
      <Card>
        <ThemedText variant="reading" weight="medium">
          {summary}
        </ThemedText>
      </Card>
      {sections.map(({ heading, body }) => (
        <Stack key={heading} gap="xs">
          <ThemedText role="heading" variant="heading">
            {heading}
          </ThemedText>
          <ThemedText variant="reading">{body}</ThemedText>
        </Stack>
      ))}
    </Screen>
  );
}
