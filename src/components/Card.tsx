import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { radii, spacing, type SpacingName } from '../theme/spacing';
import { Touchable, type PressHandler, type TouchableProps } from './Touchable';

export interface CardProps extends Omit<TouchableProps, 'onPress'> {
  /** Makes the whole card one control. */
  onPress?: PressHandler;
  /** The space between children. */
  gap?: SpacingName;
  /** Draws the tinted, outlined style of a chosen option. */
  isSelected?: boolean;
}

const BORDER_WIDTH = 1.5;

export function Card({
  onPress,
  gap = 'sm',
  isSelected = false,
  style,
  ...props
}: CardProps): ReactElement {
  const { colors, cardShadow } = useTheme();
  const cardStyle: ViewStyle = {
    gap: spacing[gap],
    borderColor: isSelected ? colors.primary : colors.surface,
    backgroundColor: isSelected ? colors.primaryContainer : colors.surface,
    ...cardShadow,
  };
  return onPress ? (
    <Touchable
      onPress={onPress}
      style={[styles.card, cardStyle, style]}
      {...props}
    />
  ) : (
    <View style={[styles.card, cardStyle, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg - BORDER_WIDTH,
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
  },
});
