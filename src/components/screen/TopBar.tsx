import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../theme/spacing';
import { IconButton } from '../IconButton';
import { Stack } from '../Stack';
import { ThemedText } from '../ThemedText';
import type { PressHandler } from '../Touchable';

interface TopBarProps {
  title?: string;
  subtitle?: string;
  /** Leaves the screen; usually `navigation.goBack`. */
  onExit: PressHandler;
  /** A chevron named "Back" or a cross named "Close". */
  exitKind?: 'back' | 'close';
  /** A control at the end of the bar. */
  trailing?: ReactNode;
  /** Replaces the title. */
  children?: ReactNode;
  isOnScene?: boolean;
  /** Cancels the screen margin, for use inside an IllustratedHeader. */
  isInColumn?: boolean;
}

export function TopBar({
  title,
  subtitle,
  onExit,
  exitKind = 'back',
  trailing,
  children,
  isOnScene = false,
  isInColumn = false,
}: TopBarProps): ReactElement {
  const color = isOnScene ? 'onScene' : 'text';
  return (
    <Bar $isInColumn={isInColumn}>
      <IconButton
        icon={exitKind === 'back' ? ChevronLeft : X}
        label={exitKind === 'back' ? 'Back' : 'Close'}
        color={color}
        onPress={onExit}
      />
      <Stack isFlexible>
        {title !== undefined && (
          <ThemedText
            role="heading"
            variant="barTitle"
            color={color}
            align="center"
            numberOfLines={2}
          >
            {title}
          </ThemedText>
        )}
        {subtitle !== undefined && (
          <ThemedText
            variant="cell"
            weight="regular"
            color={isOnScene ? 'onScene' : 'secondaryText'}
            align="center"
          >
            {subtitle}
          </ThemedText>
        )}
        {children}
      </Stack>
      <Trailing>{trailing}</Trailing>
    </Bar>
  );
}

const Bar = styled.View<{ $isInColumn: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  min-height: 56px;
  ${({ $isInColumn }) =>
    $isInColumn
      ? `margin-left: -${spacing.sm}px;`
      : `width: 100%; max-width: ${MAX_CONTENT_WIDTH}px; align-self: center; padding: 0 ${spacing.md}px;`}
`;

const Trailing = styled.View`
  min-width: ${MIN_TOUCH_SIZE}px;
  align-items: flex-end;
`;
