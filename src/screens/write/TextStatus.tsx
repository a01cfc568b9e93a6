import type { ReactElement } from 'react';
import { CharacterCount, FieldMessage } from '../../components/form/FieldParts';
import { Inline, Stack } from '../../components/Stack';
import { countCharacters } from '../../domain/text';
import { getLengthError } from '../../domain/validation';

interface TextStatusProps {
  text: string;
  characterLimit: number;
  error?: string;
}

/** The character count of `text` beside `error`, or the length error of `text` in place of both. */
export function TextStatus({
  text,
  characterLimit,
  error,
}: TextStatusProps): ReactElement {
  const lengthError = getLengthError(text, characterLimit);
  if (lengthError !== undefined) {
    return <FieldMessage error={lengthError} />;
  }
  return (
    <Inline gap="md" align="flex-start">
      <Stack isFlexible>
        <FieldMessage error={error} />
      </Stack>
      <CharacterCount count={countCharacters(text)} limit={characterLimit} />
    </Inline>
  );
}
