import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { spacing } from '../../theme/spacing';
import { SUN_RADIUS, SunriseScene } from '../scene/SunriseScene';
import { ContentColumn } from './ContentColumn';
import { FormScrollView } from './FormScrollView';
import { OverscrollSky } from './PanelScreen';
import { ScreenFrame } from './ScreenFrame';

interface SceneScreenProps {
  /** At the top of the sky; usually a TopBar with `isOnScene`. */
  header?: ReactNode;
  /** Centered in the sky, above the sun. */
  skyContent: ReactNode;
  /** Stays at the bottom. */
  footer?: ReactNode;
  /** See SunriseScene. */
  sunRise?: number;
}

const HILL_HEIGHT = 84;

/** A screen that the illustration fills. The children stand on the front hill. */
export function SceneScreen({
  header,
  skyContent,
  footer,
  sunRise = 1,
  children,
}: PropsWithChildren<SceneScreenProps>): ReactElement {
  return (
    <ScreenFrame background="hillFront" hasSky footer={footer}>
      <FormScrollView>
        <OverscrollSky />
        <SkyArea $bottomPadding={HILL_HEIGHT + SUN_RADIUS * (1 + sunRise)}>
          <SunriseScene
            hillHeight={HILL_HEIGHT}
            sunRise={sunRise}
            sunPosition="center"
          />
          {header}
          <SkyContent gap="sm" align="center" justify="center">
            {skyContent}
          </SkyContent>
        </SkyArea>
        <Ground gap="md">{children}</Ground>
      </FormScrollView>
    </ScreenFrame>
  );
}

const SkyArea = styled.View<{ $bottomPadding: number }>`
  flex-grow: 1;
  padding-bottom: ${({ $bottomPadding }) => $bottomPadding}px;
`;

const SkyContent = styled(ContentColumn)`
  flex-grow: 1;
  padding-top: ${spacing.md}px;
`;

const Ground = styled(ContentColumn)`
  padding-bottom: ${spacing.md}px;
`;
