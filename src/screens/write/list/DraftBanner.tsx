import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Banner } from '../../../components/Banner';
import type { EditableCollection } from '../../../domain/writing';
import { EDITOR_ROUTES } from '../../../hooks/useAddRecord';
import { useAppSelector } from '../../../store/hooks';
import { selectHasDraft } from '../../../store/selectors/writing';
import { spacing } from '../../../theme/spacing';

/** Leads to the draft of a new record, if `collection` has one. */
export function DraftBanner({
  collection,
}: {
  collection: EditableCollection;
}): ReactElement | null {
  const navigation = useNavigation();
  const hasDraft = useAppSelector(state => selectHasDraft(state, collection));
  return hasDraft ? (
    <Container>
      <Banner
        icon={PenLine}
        message="You have a draft."
        actionLabel="Continue"
        onPress={() => navigation.navigate(EDITOR_ROUTES[collection])}
      />
    </Container>
  ) : null;
}

const Container = styled.View`
  padding-bottom: ${spacing.md}px;
`;
