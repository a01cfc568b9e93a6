import type { ReactElement } from 'react';
import { ThemedText } from '../../components/ThemedText';
import { getExcerpt } from '../../domain/search';

interface ExcerptProps {
  text: string;
  /** Moves the excerpt to this term's first match. */
  searchTerm?: string;
  lineCount?: number;
}

/** The first lines of a long text. */
export function Excerpt({
  text,
  searchTerm,
  lineCount = 3,
}: ExcerptProps): ReactElement {
  return (
    <ThemedText numberOfLines={lineCount}>
      {getExcerpt(text, searchTerm)}
    </ThemedText>
  );
}
