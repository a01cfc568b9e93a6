import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../theme/spacing';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  primary: { content: 'onPrimary', fill: 'primary' },
  outline: { content: 'primaryText', border: 'primary' },
  tonal: { content: 'primaryText', fill: 'primaryContainer' },
  text: { content: 'primaryText' },
  danger: { content: 'onDanger', fill: 'danger' },
  dangerText: { content: 'danger' },
  scenePrimary: { content: 'hillFront', fill: 'onScene' },
  sceneTonal: { content: 'onScene', fill: 'sceneControl' },
  sceneText: { content: 'onScene' },
} satisfies Record<string, ButtonColors>;

const BORDER_WIDTH = 1.5;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** The `scene` variants are for use on the illustration. */
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, border }: ButtonColors = VARIANT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: BORDER_WIDTH, borderColor: colors[border] },
        style,
      ]}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && (
        <Icon icon={icon} color={content} size={isSmall ? 18 : 20} />
      )}
      <ThemedText
        variant={isSmall ? 'smallLabel' : 'label'}
        weight="semibold"
        color={content}
        align="center"
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: CONTROL_HEIGHT, borderRadius: radii.card },
  small: { minHeight: MIN_TOUCH_SIZE, borderRadius: radii.small },
});
