import { Children, type PropsWithChildren, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { SpacingName } from '../theme/spacing';
import { splitIntoBatches } from '../utils/splitIntoBatches';
import { useIsLargeText } from './hooks/useIsLargeText';
import { Inline, Stack } from './Stack';

interface GridProps {
  columnCount?: number;
  /** The column count at large text sizes. */
  largeTextColumnCount?: number;
  gap?: SpacingName;
}

/** Equal columns. A child with `flex-grow: 1` fills the height of its row. */
export function Grid({
  columnCount = 2,
  largeTextColumnCount = 1,
  gap = 'md',
  children,
}: PropsWithChildren<GridProps>): ReactElement {
  const cellCount = useIsLargeText() ? largeTextColumnCount : columnCount;
  return (
    <Stack gap={gap}>
      {splitIntoBatches(Children.toArray(children), cellCount).map(
        (cells, rowIndex) => (
          <Inline key={rowIndex} gap={gap} align="stretch">
            {Array.from({ length: cellCount }, (_, columnIndex) => (
              <Cell key={columnIndex}>{cells[columnIndex]}</Cell>
            ))}
          </Inline>
        ),
      )}
    </Stack>
  );
}

const Cell = styled.View`
  flex: 1;
`;
