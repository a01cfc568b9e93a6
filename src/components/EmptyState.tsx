import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { spacing } from '../theme/spacing';
import { SunriseScene } from './scene/SunriseScene';
import { Stack } from './Stack';
import { ThemedText } from './ThemedText';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
}

const ILLUSTRATION_SIZE = 168;

/** Centers the illustration and its text in the free space. Children, such as an example, follow. */
export function EmptyState({
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <Container>
      <Illustration>
        <SunriseScene
          hillHeight={66}
          sunRise={0.6}
          sunPosition="center"
          sunRadius={28}
        />
      </Illustration>
      <Stack gap="sm">
        <ThemedText role="heading" variant="subtitle" align="center">
          {title}
        </ThemedText>
        <ThemedText color="secondaryText" align="center">
          {message}
        </ThemedText>
      </Stack>
      {children}
    </Container>
  );
}

const Container = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: ${spacing.xl}px;
  padding: ${spacing.lg}px ${spacing.sm}px;
`;

const Illustration = styled.View`
  align-self: center;
  width: ${ILLUSTRATION_SIZE}px;
  height: ${ILLUSTRATION_SIZE}px;
  border-radius: ${ILLUSTRATION_SIZE / 2}px;
  overflow: hidden;
`;
