import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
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
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, border }: ButtonColors = VARIANT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Container
      $isSmall={isSmall}
      $fill={fill ? colors[fill] : 'transparent'}
      $border={border && colors[border]}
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
    </Container>
  );
}

const Container = styled(Touchable)<{
  $isSmall: boolean;
  $fill: string;
  $border?: string;
}>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  min-height: ${({ $isSmall }) =>
    $isSmall ? MIN_TOUCH_SIZE : CONTROL_HEIGHT}px;
  padding: ${spacing.sm}px ${spacing.md}px;
  border-radius: ${({ $isSmall }) => ($isSmall ? radii.small : radii.card)}px;
  background-color: ${({ $fill }) => $fill};
  border-width: ${({ $border }) => ($border ? 1.5 : 0)}px;
  border-color: ${({ $border }) => $border ?? 'transparent'};
`;
