import type { ReactElement } from 'react';
import Svg, { Rect, type RectProps } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Inline } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { spacing } from '../../theme/spacing';

/** One series is solid and one is outlined, so color is not their only difference. */
export function useSeriesStyles(): Record<'resisted' | 'actedOn', RectProps> {
  const { colors } = useTheme();
  return {
    resisted: { rx: 3, fill: colors.primary },
    actedOn: {
      rx: 3,
      fill: colors.warningContainer,
      stroke: colors.warning,
      strokeWidth: 1.5,
    },
  };
}

export function UrgeLegend(): ReactElement {
  const { resisted, actedOn } = useSeriesStyles();
  const items = [
    { name: 'Not acted on', seriesStyle: resisted },
    { name: 'Reached out', seriesStyle: actedOn },
  ];
  return (
    <Inline aria-hidden wraps style={legendStyle}>
      {items.map(({ name, seriesStyle }) => (
        <Inline key={name} gap="xs">
          <Svg width={14} height={12}>
            <Rect x={1} y={1} width={10} height={10} {...seriesStyle} />
          </Svg>
          <ThemedText variant="tag" weight="regular" color="secondaryText">
            {name}
          </ThemedText>
        </Inline>
      ))}
    </Inline>
  );
}

const legendStyle = { columnGap: spacing.lg };
