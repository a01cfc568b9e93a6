import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { useConfirmation } from '../../components/overlay/Confirmation';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { Inline } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { showToast } from '../../components/Toast';
import { STATEMENTS, type Statement } from '../../content/statements';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  clearSelfCheckAnswers,
  saveSelfCheckAnswer,
} from '../../store/thunks/learn';
import { FREQUENCIES, FREQUENCY_LABELS } from './frequencyLabels';

export function SelfCheckScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const hasAnswers = useAppSelector(state =>
    Object.values(state.selfCheckAnswers).some(({ answer }) => answer !== null),
  );

  async function clearAnswers(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear your answers?',
      message:
        'They are removed from this phone. You can answer again any time.',
      confirmLabel: 'Clear answers',
      isDestructive: true,
    });
    if (isConfirmed && (await dispatch(clearSelfCheckAnswers()))) {
      showToast('Answers cleared');
    }
  }

  return (
    <Screen
      header={<TopBar title="Self-check" onExit={navigation.goBack} />}
      footer={
        <Button
          label="Review my answers"
          onPress={() => navigation.navigate('SelfCheckReview')}
        />
      }
    >
      <ThemedText color="secondaryText">
        Think about how it was. There is no score, and you can skip any of
        these. Tap an answer again to clear it.
      </ThemedText>
      {STATEMENTS.map(statement => (
        <StatementCard key={statement.id} statement={statement} />
      ))}
      {hasAnswers && (
        <Button
          variant="text"
          size="small"
          label="Clear all my answers"
          onPress={clearAnswers}
        />
      )}
    </Screen>
  );
}

function StatementCard({
  statement: { id, text },
}: {
  statement: Statement;
}): ReactElement {
  const dispatch = useAppDispatch();
  const answer = useAppSelector(state => state.selfCheckAnswers[id]?.answer);
  return (
    <Card gap="md">
      <ThemedText variant="label">{text}</ThemedText>
      <Inline wraps gap="sm" role="radiogroup" aria-label={text}>
        {FREQUENCIES.map(frequency => (
          <AnswerChip
            key={frequency}
            role="radio"
            label={FREQUENCY_LABELS[frequency]}
            isSelected={frequency === answer}
            onPress={() =>
              dispatch(
                saveSelfCheckAnswer(
                  id,
                  frequency === answer ? null : frequency,
                ),
              )
            }
          />
        ))}
      </Inline>
    </Card>
  );
}

/** The narrow padding keeps three chips and a check mark on one line at a width of 320. */
const AnswerChip = styled(Chip)`
  flex-grow: 1;
  padding: 4px 6px;
`;
