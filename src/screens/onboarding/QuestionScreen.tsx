import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAccessibilityFocus } from '../../components/hooks/useAccessibilityFocus';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import type { SetupValues } from '../../domain/setup';
import { useNotificationPermissionRequest } from '../../hooks/useNotificationPermissionRequest';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../services/Services';
import { useAppDispatch } from '../../store/hooks';
import { completeOnboarding } from '../../store/thunks/profile';
import { spacing } from '../../theme/spacing';
import { QUESTIONS } from './questions';
import { useSetupAnswers } from './SetupAnswers';

export function QuestionScreen({
  route,
}: StaticScreenProps<{ index: number }>): ReactElement {
  const { index } = route.params;
  const { title, description, Fields, getSchema, notice } = QUESTIONS[index];
  const navigation = useNavigation();
  const { clock } = useServices();
  const { getAnswers, updateAnswers } = useSetupAnswers();
  const titleRef = useAccessibilityFocus();

  const form = useSchemaForm<SetupValues>({
    initialValues: getAnswers(),
    getSchema: values => getSchema(values, clock.now()),
    onSubmit() {
      // A second tap during the transition must not push the next question again.
      if (navigation.isFocused()) {
        Keyboard.dismiss();
        navigation.dispatch(
          StackActions.push('Question', { index: index + 1 }),
        );
      }
    },
  });

  function changeFields(changes: Partial<SetupValues>): void {
    form.setFields(changes);
    updateAnswers(changes);
  }

  const stepCount = (
    <StepCount variant="cell" weight="regular" color="secondaryText">
      {index + 1} of {QUESTIONS.length}
    </StepCount>
  );
  return (
    <Screen
      gap="xl"
      header={
        <TopBar onExit={navigation.goBack} trailing={stepCount}>
          <ProgressBar
            label="Setup progress"
            progress={(index + 1) / QUESTIONS.length}
          />
        </TopBar>
      }
      footer={
        index === QUESTIONS.length - 1 ? (
          <FinishButtons />
        ) : (
          <Button label="Continue" onPress={form.submit} />
        )
      }
    >
      <Stack gap="sm">
        <Stack ref={titleRef} accessible role="heading">
          <ThemedText variant="title">{title}</ThemedText>
        </Stack>
        <ThemedText color="secondaryText">{description}</ThemedText>
      </Stack>
      <Fields
        values={form.values}
        errors={form.errors}
        onChange={changeFields}
      />
      {notice && <Banner {...notice} />}
    </Screen>
  );
}

function FinishButtons(): ReactElement {
  const dispatch = useAppDispatch();
  const { getAnswers } = useSetupAnswers();
  const requestPermission = useNotificationPermissionRequest();

  async function finishWithReminders(): Promise<void> {
    await requestPermission();
    await dispatch(completeOnboarding(getAnswers(), true));
  }

  return (
    <>
      <Button label="Remind me and start" onPress={finishWithReminders} />
      <Button
        variant="text"
        size="small"
        label="Start without reminders"
        onPress={() => dispatch(completeOnboarding(getAnswers(), false))}
      />
    </>
  );
}

const StepCount = styled(ThemedText)`
  margin-right: ${spacing.sm}px;
`;
