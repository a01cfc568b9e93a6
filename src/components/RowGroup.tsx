import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import styled from 'styled-components/native';
import { spacing } from '../theme/spacing';
import { Card } from './Card';
import { Stack } from './Stack';
import { ThemedText } from './ThemedText';

/** A card of rows with dividers between them, under an optional `title`. */
export function RowGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <Stack gap="sm">
      {title !== undefined && (
        <GroupTitle role="heading" variant="smallLabel" color="secondaryText">
          {title}
        </GroupTitle>
      )}
      <GroupCard gap="sm">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </GroupCard>
    </Stack>
  );
}

export const Divider = styled.View`
  height: 1px;
  margin: 2px 0;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const GroupTitle = styled(ThemedText)`
  margin: ${spacing.xs}px ${spacing.xs}px 0;
`;

const GroupCard = styled(Card)`
  padding-top: 10px;
  padding-bottom: 10px;
`;
