import { memo, type ReactElement } from 'react';
import styled, { ThemeContext } from 'styled-components/native';
import { SunriseScene } from '../../../components/scene/SunriseScene';
import { radii } from '../../../theme/spacing';
import type { Theme } from '../../../theme/themes';

const SCENE_HEIGHT = 96;
const PANEL_RADIUS = 10;

/** A miniature of Home in `theme`. */
export const ThemePreview = memo(function RenderThemePreview({
  theme,
}: {
  theme: Theme;
}): ReactElement {
  // ThemeProvider would merge the active theme in, and redraw every miniature when that changes.
  return (
    <ThemeContext value={theme}>
      <Frame aria-hidden>
        <Scene>
          <SunriseScene
            hillHeight={32}
            sunRise={0.5}
            sunPosition="right"
            sunRadius={11}
          />
        </Scene>
        <Panel>
          <MiniCard>
            <MiniIcon />
            <MiniText />
          </MiniCard>
          <MiniButton />
        </Panel>
      </Frame>
    </ThemeContext>
  );
});

const Frame = styled.View`
  border-radius: ${radii.card}px;
  overflow: hidden;
`;

const Scene = styled.View`
  height: ${SCENE_HEIGHT}px;
`;

const Panel = styled.View`
  gap: 6px;
  margin-top: -${PANEL_RADIUS}px;
  padding: 9px;
  border-radius: ${PANEL_RADIUS}px ${PANEL_RADIUS}px ${radii.card}px
    ${radii.card}px;
  border-width: 1px;
  border-top-width: 0;
  border-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.background};
`;

const MiniCard = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 5px;
  padding: 6px;
  border-radius: 6px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;

const MiniIcon = styled.View`
  width: 10px;
  height: 10px;
  border-radius: 5px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

const MiniText = styled.View`
  width: 55%;
  height: 4px;
  border-radius: 2px;
  opacity: 0.35;
  background-color: ${({ theme }) => theme.colors.text};
`;

const MiniButton = styled.View`
  height: 16px;
  border-radius: 6px;
  background-color: ${({ theme }) => theme.colors.primary};
`;
