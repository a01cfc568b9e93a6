import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { radii, spacing } from '../../theme/spacing';
import { ContentColumn } from './ContentColumn';
import { FormScrollView } from './FormScrollView';
import { ScreenFrame } from './ScreenFrame';

interface PanelScreenProps {
  /** An IllustratedHeader, which scrolls with the panel. */
  header: ReactNode;
  /** Stays at the bottom; usually the primary button. */
  footer?: ReactNode;
  /** The screen scrolls back to the top when this changes. */
  scrollKey?: string | number;
}

/** A screen with the illustrated header under a rounded panel. */
export function PanelScreen({
  header,
  footer,
  scrollKey,
  children,
}: PropsWithChildren<PanelScreenProps>): ReactElement {
  return (
    <ScreenFrame background="background" hasSky footer={footer}>
      <FormScrollView key={scrollKey}>
        <OverscrollSky />
        {header}
        <Panel>
          <ContentColumn gap="md">{children}</ContentColumn>
        </Panel>
      </FormScrollView>
    </ScreenFrame>
  );
}

/** Continues the sky above the content, where iOS shows it during a bounce. */
export const OverscrollSky = styled.View`
  position: absolute;
  top: -1000px;
  left: 0;
  right: 0;
  height: 1000px;
  background-color: ${({ theme }) => theme.colors.skyStart};
`;

const Panel = styled.View`
  flex-grow: 1;
  margin-top: -${radii.panel}px;
  padding: ${spacing.xxl}px 0 ${spacing.lg}px;
  border-top-left-radius: ${radii.panel}px;
  border-top-right-radius: ${radii.panel}px;
  background-color: ${({ theme }) => theme.colors.background};
`;
