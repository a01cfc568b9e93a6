import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { Inline, Stack } from '../../../components/Stack';
import { ThemedText } from '../../../components/ThemedText';

interface SuggestionsProps {
  title: string;
  suggestions: readonly string[];
  onSelect(suggestion: string): void;
}

export function Suggestions({
  title,
  suggestions,
  onSelect,
}: SuggestionsProps): ReactElement | null {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      <ThemedText variant="caption" color="secondaryText">
        {title}
      </ThemedText>
      <Inline wraps gap="sm">
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </Inline>
    </Stack>
  );
}
