import type { ReactElement, Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '../theme/spacing';
import { useIsLargeText } from './hooks/useIsLargeText';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  /** Cross-axis alignment. */
  align?: ViewStyle['alignItems'];
  /** Main-axis alignment. */
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
  ref?: Ref<View>;
}

/** Lays out children vertically. */
export function Stack({
  gap,
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layoutStyle: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
  return <View style={[layoutStyle, style]} {...viewProps} />;
}

interface InlineProps extends StackProps {
  /** Moves children that do not fit to another line. */
  wraps?: boolean;
}

/** Lays out children horizontally, centered on the cross axis. */
export function Inline({
  wraps = false,
  align = 'center',
  style,
  ...stackProps
}: InlineProps): ReactElement {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wraps ? 'wrap' : 'nowrap',
  };
  return <Stack align={align} style={[rowStyle, style]} {...stackProps} />;
}

/** An Inline that becomes a Stack at large text sizes. */
export function AdaptiveInline(props: StackProps): ReactElement {
  return useIsLargeText() ? (
    <Stack {...props} align="flex-start" />
  ) : (
    <Inline {...props} />
  );
}
