import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { ContentColumn } from '../../../components/screen/ContentColumn';
import { spacing } from '../../../theme/spacing';
import { SearchTermContext } from '../Excerpt';
import type { ListDefinition } from './listDefinition';
import { RecordList } from './RecordList';
import { useSearchResult } from './useSearchResult';

interface SearchableRecordsProps<Item> {
  definition: ListDefinition<Item>;
  records: Item[];
}

/** Owns the query, so a keystroke renders only the search field until a result arrives. */
export function SearchableRecords<Item extends { id: string }>({
  definition,
  records,
}: SearchableRecordsProps<Item>): ReactElement {
  // Null until the field is first focused, so a list that is only read is never indexed.
  const [query, setQuery] = useState<string | null>(null);
  const result = useSearchResult(records, query, definition.searchBatch);
  return (
    <>
      <SearchColumn>
        <TextField
          label="Search"
          isLabelHidden
          icon={Search}
          placeholder="Search"
          value={query ?? ''}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          onFocus={() => setQuery(query ?? '')}
          onChangeText={setQuery}
          trailing={
            Boolean(query) && (
              <IconButton
                icon={X}
                color="secondaryText"
                label="Clear search"
                onPress={() => setQuery('')}
              />
            )
          }
        />
      </SearchColumn>
      <SearchTermContext value={result?.terms[0]}>
        <RecordList
          definition={definition}
          records={records}
          searchResult={result}
        />
      </SearchTermContext>
    </>
  );
}

const SearchColumn = styled(ContentColumn)`
  padding-top: ${spacing.sm}px;
  padding-bottom: ${spacing.sm}px;
`;
