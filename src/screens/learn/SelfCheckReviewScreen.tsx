import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { STATEMENTS } from '../../content/statements';
import { useAppSelector } from '../../store/hooks';
import { FREQUENCY_LABELS } from './frequencyLabels';

/** Only the answers themselves vary: order, color and all other text are the same for every user. */
export function SelfCheckReviewScreen(): ReactElement {
  const navigation = useNavigation();
  const answers = useAppSelector(state => state.selfCheckAnswers);
  return (
    <Screen
      header={<TopBar title="Your answers" onExit={navigation.goBack} />}
      footer={
        <Button
          icon={Phone}
          label="See helplines"
          onPress={() => navigation.navigate('Helplines')}
        />
      }
    >
      <ThemedText color="secondaryText">
        You know what these mean better than any app could. Whatever you
        answered, you can talk it over with someone, and you don't have to be
        sure of anything first.
      </ThemedText>
      <RowGroup>
        {STATEMENTS.map(({ id, text }) => {
          const answer = answers[id]?.answer;
          return (
            <Stack key={id} accessible gap="xs">
              <ThemedText>{text}</ThemedText>
              <ThemedText
                variant="smallLabel"
                weight={answer ? 'semibold' : 'regular'}
                color={answer ? 'text' : 'secondaryText'}
              >
                {answer ? FREQUENCY_LABELS[answer] : 'Not answered'}
              </ThemedText>
            </Stack>
          );
        })}
      </RowGroup>
      <Button
        variant="text"
        size="small"
        label="Change my answers"
        onPress={navigation.goBack}
      />
    </Screen>
  );
}
