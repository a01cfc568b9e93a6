import { memo, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { VerticalGradient } from '../../../components/scene/VerticalGradient';

/** Fills its parent with the scene's two darkest colors, so that a figure is the brightest thing in view. */
export const NightBackdrop = memo(function RenderNightBackdrop(): ReactElement {
  const { colors } = useTheme();
  return (
    <VerticalGradient
      startColor={colors.skyStart}
      endColor={colors.hillFront}
    />
  );
});
