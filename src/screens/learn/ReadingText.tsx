import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Inline, Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { radii, spacing } from '../../theme/spacing';

export function BulletList({
  lines,
}: {
  lines: readonly string[];
}): ReactElement {
  return (
    <Stack gap="sm">
      {lines.map((line, index) => (
        <Inline key={index} gap="md" align="flex-start">
          <Stack aria-hidden>
            <ThemedText variant="reading" weight="bold" color="primaryText">
              •
            </ThemedText>
          </Stack>
          <ThemedText variant="reading">{line}</ThemedText>
        </Inline>
      ))}
    </Stack>
  );
}

/** Sets example wording, or the user's own text, apart from the prose. */
export function BlockQuote({ text }: { text: string }): ReactElement {
  return (
    <QuoteBox>
      <ThemedText variant="reading" weight="medium" color="primaryText">
        “{text}”
      </ThemedText>
    </QuoteBox>
  );
}

const QuoteBox = styled.View`
  padding: ${spacing.lg}px;
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;
