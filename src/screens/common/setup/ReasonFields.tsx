import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { TextField } from '../../../components/form/TextField';
import { Stack } from '../../../components/Stack';
import { PROFILE_LIMITS, type ReasonValues } from '../../../domain/setup';
import { trimLines } from '../../../domain/text';
import type { FieldsProps } from './FieldsProps';
import { Suggestions } from './Suggestions';

/** A trailing ellipsis marks a sentence for the user to finish. */
const SUGGESTIONS = [
  'They asked for space',
  'I deserve…',
  'Waiting for a reply hurts more',
  'After we talk, I feel…',
  'I want a calmer home',
];

export function ReasonFields({
  values,
  errors,
  onChange,
}: FieldsProps<ReasonValues>): ReactElement {
  const inputRef = useRef<TextInput>(null);

  function appendSuggestion(suggestion: string): void {
    const isUnfinished = suggestion.endsWith('…');
    const sentence = isUnfinished
      ? `${suggestion.slice(0, -1)} `
      : `${suggestion}.`;
    onChange({ reason: [...trimLines([values.reason]), sentence].join(' ') });
    if (isUnfinished) {
      inputRef.current?.focus();
    }
  }

  return (
    <Stack gap="md">
      <TextField
        ref={inputRef}
        label="Your reason"
        isLabelHidden
        placeholder="In your own words"
        lineCount={5}
        characterLimit={PROFILE_LIMITS.reason}
        value={values.reason}
        error={errors.reason}
        onChangeText={reason => onChange({ reason })}
      />
      <Suggestions
        title="Stuck? Start with one of these"
        suggestions={SUGGESTIONS}
        onSelect={appendSuggestion}
      />
    </Stack>
  );
}
