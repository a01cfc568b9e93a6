import type { ReactElement } from 'react';
import { ThemedText } from '../../components/ThemedText';
import { getExcerpt } from '../../domain/search';

interface ExcerptProps {
  text: string;
  /** Moves the excerpt to this term's first match. */
  searchTerm?: string;
}

/** The first lines of a long text. */
export function Excerpt({ text, searchTerm }: ExcerptProps): ReactElement {
  return (
    <ThemedText numberOfLines={3}>{getExcerpt(text, searchTerm)}</ThemedText>
  );
}
