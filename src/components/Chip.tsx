import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { MIN_TOUCH_SIZE, spacing } from '../theme/spacing';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Makes the chip a checkbox, or a radio with `role="radio"`. Without it the chip is a button. */
  isSelected?: boolean;
  /** Shown while the chip is not selected. */
  icon?: LucideIcon;
}

/** Lay out several with `<Inline wraps gap="sm">`. */
export function Chip({
  label,
  isSelected,
  icon,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? 'primaryText' : 'text';
  const shownIcon = isSelected ? Check : icon;
  const colorStyle: ViewStyle = {
    borderColor: isSelected ? colors.primary : colors.divider,
    backgroundColor: isSelected ? colors.primaryContainer : colors.surface,
  };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={[styles.chip, colorStyle, style]}
      {...touchableProps}
    >
      {shownIcon && <Icon icon={shownIcon} color={color} size={16} />}
      <ThemedText variant="caption" weight="medium" color={color}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
  },
});
