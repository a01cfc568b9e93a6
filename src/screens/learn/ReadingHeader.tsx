import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useIsLargeText } from '../../components/hooks/useIsLargeText';
import { IllustratedHeader } from '../../components/scene/IllustratedHeader';
import { TopBar } from '../../components/screen/TopBar';
import { ThemedText } from '../../components/ThemedText';
import { spacing } from '../../theme/spacing';
import { HelpButton } from '../common/HelpButton';

interface ReadingHeaderProps {
  /** A short line above the title. */
  overline: string;
  title: string;
  exitKind: 'back' | 'close';
}

/** The illustrated header of a session or a pattern page. */
export function ReadingHeader({
  overline,
  title,
  exitKind,
}: ReadingHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <IllustratedHeader horizonHeight={40}>
      <TopBar
        isOnScene
        isInColumn
        exitKind={exitKind}
        onExit={navigation.goBack}
        trailing={<HelpButton />}
      />
      <Titles $isBesideSun={!useIsLargeText()}>
        <ThemedText variant="caption" color="onScene">
          {overline}
        </ThemedText>
        <ThemedText role="heading" variant="subtitle" color="onScene">
          {title}
        </ThemedText>
      </Titles>
    </IllustratedHeader>
  );
}

const Titles = styled.View<{ $isBesideSun: boolean }>`
  max-width: ${({ $isBesideSun }) => ($isBesideSun ? 68 : 100)}%;
  padding-left: ${spacing.xs}px;
`;
