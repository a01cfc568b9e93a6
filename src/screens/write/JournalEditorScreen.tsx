import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView, type TextInput } from 'react-native';
import styled from 'styled-components/native';
import { Chip } from '../../components/Chip';
import { Inline, Stack } from '../../components/Stack';
import { useDateFormatter } from '../../components/SystemSettings';
import { ThemedText } from '../../components/ThemedText';
import { JOURNAL_PROMPTS } from '../../content/journalPrompts';
import { journalSchema } from '../../domain/writing';
import { useAppSelector } from '../../store/hooks';
import { saveJournalEntry } from '../../store/thunks/writing';
import { SCREEN_MARGIN } from '../../theme/spacing';
import { EntryBodyField } from './editor/EntryBodyField';
import { RecordEditor } from './editor/RecordEditor';
import { useRecordForm, type EditorParams } from './editor/useRecordForm';
import { useToday } from './useToday';

export function JournalEditorScreen({
  route: { params },
}: StaticScreenProps<EditorParams>): ReactElement {
  const { formatDayAndTime } = useDateFormatter();
  const today = useToday();
  const inputRef = useRef<TextInput>(null);
  const createdAt = useAppSelector(
    state => params?.id && state.journalEntries[params.id]?.createdAt,
  );
  const form = useRecordForm({
    collection: 'journalEntries',
    params,
    getInitialValues: entry => ({ body: entry?.body ?? '' }),
    getSchema: () => journalSchema,
    saveRecord: saveJournalEntry,
  });

  function insertPrompt(prompt: string): void {
    form.setFields({ body: `${prompt} ` });
    inputRef.current?.focus();
  }

  return (
    <RecordEditor
      form={form}
      subtitle={createdAt && formatDayAndTime(createdAt, today)}
    >
      <EntryBodyField
        ref={inputRef}
        label="Journal entry"
        isLabelHidden
        placeholder="How was today? A few lines are enough."
        autoFocus={form.isNew}
        {...form.getTextFieldProps('body')}
      />
      {form.values.body === '' && (
        <Stack gap="sm">
          <ThemedText variant="caption" color="secondaryText">
            Not sure how to start?
          </ThemedText>
          <PromptScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
          >
            <PromptRow gap="sm">
              {JOURNAL_PROMPTS.map(prompt => (
                <Chip
                  key={prompt}
                  label={`${prompt}…`}
                  onPress={() => insertPrompt(prompt)}
                />
              ))}
            </PromptRow>
          </PromptScrollView>
        </Stack>
      )}
    </RecordEditor>
  );
}

const PromptScrollView = styled(ScrollView)`
  margin: 0 -${SCREEN_MARGIN}px;
`;

const PromptRow = styled(Inline)`
  padding: 0 ${SCREEN_MARGIN}px;
`;
