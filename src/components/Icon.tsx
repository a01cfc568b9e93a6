import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { TONES, type ColorName, type Tone } from '../theme/colors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

const CIRCLE_SIZES = { small: 36, regular: 44, large: 64 } as const;

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof CIRCLE_SIZES;
}

/** An icon in a tinted circle. */
export function IconCircle({
  icon: Glyph,
  tone = 'primary',
  size = 'regular',
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const diameter = CIRCLE_SIZES[size];
  return (
    <Circle
      aria-hidden
      $diameter={diameter}
      $color={colors[TONES[tone].background]}
    >
      <Glyph color={colors[TONES[tone].foreground]} size={diameter / 2} />
    </Circle>
  );
}

const Circle = styled.View<{ $diameter: number; $color: string }>`
  width: ${({ $diameter }) => $diameter}px;
  height: ${({ $diameter }) => $diameter}px;
  border-radius: ${({ $diameter }) => $diameter / 2}px;
  background-color: ${({ $color }) => $color};
  align-items: center;
  justify-content: center;
`;
