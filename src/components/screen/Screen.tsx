import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { spacing, type SpacingName } from '../../theme/spacing';
import { Stack } from '../Stack';
import { ContentColumn } from './ContentColumn';
import { FormScrollView } from './FormScrollView';
import { ScreenFrame } from './ScreenFrame';

interface ScreenProps {
  /** Stays at the top; usually a TopBar. */
  header?: ReactNode;
  /** Stays at the bottom; usually the primary button. */
  footer?: ReactNode;
  /** False for a virtualized list, which scrolls itself and uses `contentColumnStyle`. */
  isScrollable?: boolean;
  /** The space between children. */
  gap?: SpacingName;
}

/** A screen on the plain background. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  gap = 'md',
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  return (
    <ScreenFrame background="background" hasSky={false} footer={footer}>
      {header}
      {isScrollable ? (
        <FormScrollView>
          <Content gap={gap}>{children}</Content>
        </FormScrollView>
      ) : (
        <Stack isFlexible>{children}</Stack>
      )}
    </ScreenFrame>
  );
}

const Content = styled(ContentColumn)`
  flex-grow: 1;
  padding-top: ${spacing.sm}px;
  padding-bottom: ${spacing.xl}px;
`;
