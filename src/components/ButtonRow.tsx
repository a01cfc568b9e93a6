import { Children, type PropsWithChildren, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useIsLargeText } from './hooks/useIsLargeText';
import { Inline, Stack } from './Stack';

/** Buttons side by side, each wider in step with its label. They stack at large text sizes. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  if (useIsLargeText()) {
    return <Stack gap="sm">{children}</Stack>;
  }
  return (
    <Inline gap="md" align="stretch">
      {Children.map(children, child => child && <Cell>{child}</Cell>)}
    </Inline>
  );
}

const Cell = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
`;
