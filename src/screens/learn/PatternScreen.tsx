import type { StaticScreenProps } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { PanelScreen } from '../../components/screen/PanelScreen';
import { Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { getPattern } from '../../content/patterns';
import { spacing } from '../../theme/spacing';
import { ReadingHeader } from './ReadingHeader';
import { BulletList } from './ReadingText';
import { SupportLinks } from './SupportLinks';

export function PatternScreen({
  route,
}: StaticScreenProps<{ patternId: string }>): ReactElement {
  const { title, description, examples, feelings, suggestions } = getPattern(
    route.params.patternId,
  );
  return (
    <PanelScreen
      header={
        <ReadingHeader
          exitKind="back"
          overline="Patterns of control"
          title={title}
        />
      }
    >
      <Section title="What it is">
        <ThemedText variant="reading">{description}</ThemedText>
      </Section>
      <Section title="How it can look">
        <BulletList lines={examples} />
      </Section>
      <Section title="How it can feel">
        <ThemedText variant="reading">{feelings}</ThemedText>
      </Section>
      <Section title="What may help">
        <BulletList lines={suggestions} />
      </Section>
      <SupportLinks />
    </PanelScreen>
  );
}

function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <SectionBox gap="sm">
      <ThemedText role="heading" variant="heading">
        {title}
      </ThemedText>
      {children}
    </SectionBox>
  );
}

const SectionBox = styled(Stack)`
  padding: 0 ${spacing.xs}px ${spacing.md}px;
`;
