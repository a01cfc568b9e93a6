import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { TextField } from '../../components/form/TextField';
import {
  TRIGGER_LIMIT,
  TRIGGER_PLAN_LIMIT,
  triggerSchema,
} from '../../domain/writing';
import { saveTrigger } from '../../store/thunks/writing';
import { RecordEditor } from './editor/RecordEditor';
import { useRecordForm, type EditorParams } from './editor/useRecordForm';

export function TriggerEditorScreen({
  route: { params },
}: StaticScreenProps<EditorParams>): ReactElement {
  const planRef = useRef<TextInput>(null);
  const form = useRecordForm({
    collection: 'triggers',
    params,
    getInitialValues: record => ({
      trigger: record?.trigger ?? '',
      plan: record?.plan ?? '',
    }),
    getSchema: () => triggerSchema,
    saveRecord: saveTrigger,
  });

  return (
    <RecordEditor form={form}>
      <TextField
        label="When…"
        placeholder="Our song comes on"
        hint="A place, a time of day, a feeling"
        lineCount={2}
        characterLimit={TRIGGER_LIMIT}
        autoFocus={form.isNew}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => planRef.current?.focus()}
        {...form.getTextFieldProps('trigger')}
      />
      <TextField
        ref={planRef}
        label="I will…"
        placeholder="Skip it and text a friend"
        hint="One small thing you can do right away"
        lineCount={4}
        characterLimit={TRIGGER_PLAN_LIMIT}
        {...form.getTextFieldProps('plan')}
      />
    </RecordEditor>
  );
}
