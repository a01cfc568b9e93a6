import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/spacing';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { ContentColumn } from '../screen/ContentColumn';
import { ThemedText } from '../ThemedText';
import { SUN_RADIUS, SunriseScene } from './SunriseScene';

interface IllustratedHeaderProps {
  /** The height of the hills that shows above the panel. */
  horizonHeight?: number;
  /** See SunriseScene. */
  sunRise?: number;
  /** Keeps all children above the sun. Without it, the last line must leave the right third free. */
  isFullWidth?: boolean;
}

/** The header of a PanelScreen. It grows with its children. */
export function IllustratedHeader({
  horizonHeight = 48,
  sunRise = 0.1,
  isFullWidth = false,
  children,
}: PropsWithChildren<IllustratedHeaderProps>): ReactElement {
  const isAboveSun = useIsLargeText() || isFullWidth;
  const hillHeight = horizonHeight + radii.panel;
  const sunClearance = isAboveSun ? SUN_RADIUS * (1 + sunRise) - spacing.sm : 0;
  return (
    <View style={{ paddingBottom: hillHeight + spacing.sm + sunClearance }}>
      <SunriseScene
        hillHeight={hillHeight}
        sunRise={sunRise}
        sunPosition="right"
      />
      <ContentColumn>{children}</ContentColumn>
    </View>
  );
}

/** A title and a subtitle that leave room for the sun. */
export function HeaderTitle({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  const isBesideSun = !useIsLargeText();
  return (
    <View style={[styles.titleBlock, isBesideSun && styles.leftOfSun]}>
      <ThemedText role="heading" variant="title" color="onScene">
        {title}
      </ThemedText>
      <ThemedText
        variant="smallLabel"
        weight="regular"
        color="onScene"
        style={isBesideSun && styles.clearOfGlow}
      >
        {subtitle}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  titleBlock: {
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.xs,
  },
  // Ends at the sun's center.
  leftOfSun: { maxWidth: '82%' },
  // Closer to the sun, the glow lowers the contrast below 4.5:1.
  clearOfGlow: { marginRight: 68 },
});
