import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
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
  ...touchableProps
}: ChipProps): ReactElement {
  const color = isSelected ? 'primaryText' : 'text';
  const shownIcon = isSelected ? Check : icon;
  return (
    <Container
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      $isSelected={isSelected === true}
      {...touchableProps}
    >
      {shownIcon && <Icon icon={shownIcon} color={color} size={16} />}
      <ThemedText variant="caption" weight="medium" color={color}>
        {label}
      </ThemedText>
    </Container>
  );
}

const Container = styled(Touchable)<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  max-width: 100%;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: ${spacing.xs}px 14px;
  border-radius: ${MIN_TOUCH_SIZE / 2}px;
  border-width: 1px;
  border-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primary : theme.colors.divider};
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primaryContainer : theme.colors.surface};
`;
