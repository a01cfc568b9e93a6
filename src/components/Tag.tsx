import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { TONES, type Tone } from '../theme/colors';
import { radii } from '../theme/spacing';
import { ThemedText } from './ThemedText';

/** A small status label. Put it in an Inline, or it stretches. */
export function Tag({
  label,
  tone = 'primary',
}: {
  label: string;
  tone?: Tone;
}): ReactElement {
  return (
    <Container $tone={tone}>
      <ThemedText variant="tag" color={TONES[tone].foreground}>
        {label}
      </ThemedText>
    </Container>
  );
}

const Container = styled.View<{ $tone: Tone }>`
  flex-shrink: 1;
  padding: 3px 10px;
  border-radius: ${radii.small}px;
  background-color: ${({ theme, $tone }) =>
    theme.colors[TONES[$tone].background]};
`;
