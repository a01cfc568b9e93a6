import { createContext, useContext, type ReactElement } from 'react';
import { ThemedText } from '../../components/ThemedText';
import { getExcerpt } from '../../domain/search';

/** The first term of the shown search result. As a context, its change renders only the excerpts. */
export const SearchTermContext = createContext<string | undefined>(undefined);

interface ExcerptProps {
  text: string;
  lineCount?: number;
}

/** A few lines of `text`, from its start or from near the search term. */
export function Excerpt({ text, lineCount = 3 }: ExcerptProps): ReactElement {
  const searchTerm = useContext(SearchTermContext);
  return (
    <ThemedText numberOfLines={lineCount}>
      {getExcerpt(text, searchTerm)}
    </ThemedText>
  );
}
