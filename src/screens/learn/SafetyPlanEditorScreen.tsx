import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/form/FieldParts';
import { LineListField } from '../../components/form/LineListField';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { ThemedText } from '../../components/ThemedText';
import { showToast } from '../../components/Toast';
import {
  createSafetyPlanSchema,
  EMPTY_SAFETY_PLAN,
  isSafetyPlanEmpty,
  SAFETY_PLAN_DRAFT_KEY,
  SAFETY_PLAN_LIMITS,
  trimSafetyPlan,
} from '../../domain/safetyPlan';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveSafetyPlan } from '../../store/thunks/learn';
import { RestoredDraftBanner } from '../common/RestoredDraftBanner';
import { SafetyPlanSection, SECTIONS } from './SafetyPlanSection';

const LIST_FIELDS = [
  {
    fieldName: 'contacts',
    lineName: 'contact',
    placeholder: 'Name and number',
  },
  {
    fieldName: 'places',
    lineName: 'place',
    placeholder: "A friend's home, by bus",
  },
  { fieldName: 'items', lineName: 'item', placeholder: 'ID and bank card' },
] as const;

export function SafetyPlanEditorScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const plan = useAppSelector(state => state.safetyPlan);
  const form = useDraftForm({
    draftKey: SAFETY_PLAN_DRAFT_KEY,
    initialValues: trimSafetyPlan(plan ?? EMPTY_SAFETY_PLAN),
    getSchema: createSafetyPlanSchema,
    async onSubmit(values) {
      const isSaved = await dispatch(saveSafetyPlan(values));
      if (isSaved && navigation.isFocused()) {
        if (!isSafetyPlanEmpty(values)) {
          showToast('Saved');
        }
        navigation.goBack();
      }
      return isSaved;
    },
  });
  // The invalid field can be scrolled out of view, so the footer names it.
  const [invalidFieldName] = (
    Object.keys(SECTIONS) as (keyof typeof SECTIONS)[]
  ).filter(fieldName => form.errors[fieldName]);

  return (
    <Screen
      header={<TopBar title="Edit safety plan" onExit={navigation.goBack} />}
      footer={
        <>
          <FieldMessage
            error={
              invalidFieldName &&
              `Shorten the text under ${SECTIONS[invalidFieldName].title} to save.`
            }
          />
          <Button label="Save" onPress={form.submit} />
        </>
      }
    >
      <RestoredDraftBanner form={form} isNew={plan === null} />
      <ThemedText color="secondaryText">
        Half a plan is worth saving, and an advocate at a helpline can help with
        the rest. If your ex can get into this phone, leave out anything they
        must not see.
      </ThemedText>
      {LIST_FIELDS.map(({ fieldName, ...fieldProps }) => (
        <SafetyPlanSection key={fieldName} fieldName={fieldName} isHintShown>
          <LineListField
            {...fieldProps}
            lines={form.values[fieldName]}
            maxLineCount={SAFETY_PLAN_LIMITS.lineCount}
            characterLimit={SAFETY_PLAN_LIMITS.lineLength}
            onChange={lines => form.setFields({ [fieldName]: lines })}
          />
        </SafetyPlanSection>
      ))}
      <SafetyPlanSection fieldName="codeWord" isHintShown>
        <TextField
          label="Code word"
          isLabelHidden
          isCountQuiet
          lineCount={2}
          autoCorrect={false}
          placeholder="The word, and what it means"
          characterLimit={SAFETY_PLAN_LIMITS.codeWordLength}
          {...form.getTextFieldProps('codeWord')}
        />
      </SafetyPlanSection>
      <SafetyPlanSection fieldName="steps" isHintShown>
        <TextField
          label="Steps"
          isLabelHidden
          isCountQuiet
          lineCount={4}
          placeholder="If they come to the door, I…"
          characterLimit={SAFETY_PLAN_LIMITS.stepsLength}
          {...form.getTextFieldProps('steps')}
        />
      </SafetyPlanSection>
    </Screen>
  );
}
