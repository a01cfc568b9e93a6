import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../../components/Icon';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable, type PressHandler } from '../../../components/Touchable';
import { radii, spacing } from '../../../theme/spacing';
import type { Theme } from '../../../theme/themes';
import { ThemePreview } from './ThemePreview';

interface ThemeOptionProps {
  theme: Theme;
  isSelected: boolean;
  needsPro: boolean;
  onPress: PressHandler;
}

const RING_WIDTH = 2;
/** The space that the selection ring takes on each side of a miniature. */
export const RING_INSET = 2 * RING_WIDTH;

export function ThemeOption({
  theme,
  isSelected,
  needsPro,
  onPress,
}: ThemeOptionProps): ReactElement {
  return (
    <Option
      role="radio"
      aria-checked={isSelected}
      aria-label={`${theme.name}, ${theme.mode}${needsPro ? ', Pro' : ''}`}
      onPress={onPress}
    >
      <Ring $isSelected={isSelected}>
        <ThemePreview theme={theme} />
        {isSelected && (
          <Marker $fill={theme.colors.onScene}>
            <Icon icon={Check} color="hillFront" size={16} />
          </Marker>
        )}
        {needsPro && (
          <ProMarker $fill={theme.colors.sceneControl}>
            <Icon icon={Lock} color="onScene" size={12} />
            <ThemedText variant="micro" color="onScene">
              Pro
            </ThemedText>
          </ProMarker>
        )}
      </Ring>
      <ThemedText
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        color={isSelected ? 'primaryText' : 'text'}
        align="center"
      >
        {theme.name}
      </ThemedText>
    </Option>
  );
}

const Option = styled(Touchable)`
  flex: 1;
  gap: 2px;
  padding-bottom: ${spacing.md}px;
`;

const Ring = styled.View<{ $isSelected: boolean }>`
  padding: ${RING_INSET - RING_WIDTH}px;
  border-radius: ${radii.card + RING_INSET}px;
  border-width: ${RING_WIDTH}px;
  border-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primary : 'transparent'};
`;

const Marker = styled.View<{ $fill: string }>`
  position: absolute;
  top: 10px;
  left: 10px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  padding: ${spacing.xs}px;
  border-radius: ${radii.round}px;
  background-color: ${({ $fill }) => $fill};
`;

const ProMarker = styled(Marker)`
  padding: ${spacing.xs}px ${spacing.sm}px;
`;
