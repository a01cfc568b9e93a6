import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Stack } from '../Stack';
import { TextField } from './TextField';

interface LineListFieldProps {
  /** The singular noun for one line, in lower case: "rule". */
  lineName: string;
  lines: string[];
  onChange(lines: string[]): void;
  maxLineCount: number;
  characterLimit: number;
  placeholder?: string;
}

/** An editable list of short lines. Blank lines stay until the form drops them with trimLines. */
export function LineListField({
  lineName,
  lines,
  onChange,
  maxLineCount,
  characterLimit,
  placeholder,
}: LineListFieldProps): ReactElement {
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const shownLines = lines.length > 0 ? lines : [''];
  const capitalizedName = lineName[0].toUpperCase() + lineName.slice(1);

  function addLine(): void {
    setAddedIndex(shownLines.length);
    onChange([...shownLines, '']);
  }

  function removeLine(removedIndex: number): void {
    setAddedIndex(null);
    onChange(shownLines.filter((_, index) => index !== removedIndex));
  }

  return (
    <Stack gap="sm">
      {shownLines.map((line, index) => (
        <TextField
          key={index}
          label={`${capitalizedName} ${index + 1}`}
          isLabelHidden
          value={line}
          placeholder={index === 0 ? placeholder : undefined}
          characterLimit={characterLimit}
          isCountQuiet
          autoFocus={index === addedIndex}
          lineCount={1}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          onChangeText={text =>
            onChange(
              shownLines.map((other, otherIndex) =>
                otherIndex === index ? text : other,
              ),
            )
          }
          trailing={
            (line !== '' || shownLines.length > 1) && (
              <IconButton
                icon={X}
                color="secondaryText"
                label={`Remove ${lineName} ${index + 1}`}
                onPress={() => removeLine(index)}
              />
            )
          }
        />
      ))}
      {shownLines.length < maxLineCount && (
        <Button
          variant="tonal"
          size="small"
          icon={Plus}
          label={`Add another ${lineName}`}
          onPress={addLine}
        />
      )}
    </Stack>
  );
}
