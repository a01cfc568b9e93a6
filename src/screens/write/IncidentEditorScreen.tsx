import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/form/DateTimeField';
import { TextField } from '../../components/form/TextField';
import { Stack } from '../../components/Stack';
import { getLocalDate, setTimeOfDay } from '../../domain/time';
import {
  createIncidentSchema,
  INCIDENT_TITLE_LIMIT,
} from '../../domain/writing';
import { useServices } from '../../services/Services';
import { saveIncidentEntry } from '../../store/thunks/writing';
import { EntryBodyField } from './editor/EntryBodyField';
import { RecordEditor } from './editor/RecordEditor';
import { useRecordForm, type EditorParams } from './editor/useRecordForm';

export function IncidentEditorScreen({
  route: { params },
}: StaticScreenProps<EditorParams>): ReactElement {
  const { clock } = useServices();
  const bodyRef = useRef<TextInput>(null);
  const form = useRecordForm({
    collection: 'incidentEntries',
    params,
    getInitialValues: entry => ({
      title: entry?.title ?? '',
      body: entry?.body ?? '',
      happenedOn: entry?.happenedOn ?? null,
    }),
    getSchema: () => createIncidentSchema(clock.now()),
    saveRecord: saveIncidentEntry,
  });
  const { happenedOn } = form.values;

  return (
    <RecordEditor form={form}>
      <TextField
        label="Title"
        isOptional
        placeholder="A few words to find it by"
        characterLimit={INCIDENT_TITLE_LIMIT}
        isCountQuiet
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyRef.current?.focus()}
        {...form.getTextFieldProps('title')}
      />
      <EntryBodyField
        ref={bodyRef}
        label="What happened?"
        placeholder="What they said or did, and how it felt. You can stop at any point."
        {...form.getTextFieldProps('body')}
      />
      <Stack>
        <DateTimeField
          label="When was it?"
          isOptional
          mode="date"
          placeholder="Choose a date"
          value={happenedOn === null ? null : setTimeOfDay(happenedOn, '00:00')}
          maximumDate={clock.now()}
          error={form.errors.happenedOn}
          onChange={date => form.setFields({ happenedOn: getLocalDate(date) })}
        />
        {happenedOn !== null && (
          <Button
            variant="text"
            size="small"
            label="Remove the date"
            onPress={() => form.setFields({ happenedOn: null })}
          />
        )}
      </Stack>
    </RecordEditor>
  );
}
