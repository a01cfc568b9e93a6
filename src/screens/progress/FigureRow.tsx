import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { ThemedText } from '../../components/ThemedText';
import { spacing } from '../../theme/spacing';
import { formatInteger, getNounForm } from '../../utils/formatCount';

export interface Figure {
  value: number;
  /** Follows the value and the noun: "apart" in "12 days apart". */
  suffix: string;
  /** The singular form. */
  noun: string;
}

/** Large numbers side by side, one card each. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <Grid columnCount={figures.length} gap="sm">
      {figures.map(({ value, noun, suffix }) => {
        const valueText = formatInteger(value);
        const label = `${getNounForm(value, noun)} ${suffix}`;
        return (
          <Card
            style={cardStyle}
            key={suffix}
            accessible
            role="group"
            aria-label={`${valueText} ${label}`}
          >
            <ThemedText
              variant="title"
              color="primaryText"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {valueText}
            </ThemedText>
            <ThemedText variant="caption" color="secondaryText" align="center">
              {label}
            </ThemedText>
          </Card>
        );
      })}
    </Grid>
  );
}

const cardStyle: ViewStyle = {
  flexGrow: 1,
  gap: 0,
  paddingVertical: spacing.md,
  paddingHorizontal: spacing.xs,
};
