import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { TONES, type ColorName, type Tone } from '../theme/colors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(function RenderIcon({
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
});

const CIRCLE_SIZES = { small: 36, regular: 44, large: 64 } as const;

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof CIRCLE_SIZES;
}

/** An icon in a tinted circle. */
export const IconCircle = memo(function RenderIconCircle({
  icon: Glyph,
  tone = 'primary',
  size = 'regular',
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const diameter = CIRCLE_SIZES[size];
  const style: ViewStyle = {
    width: diameter,
    height: diameter,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: diameter / 2,
    backgroundColor: colors[TONES[tone].background],
  };
  return (
    <View aria-hidden style={style}>
      <Glyph color={colors[TONES[tone].foreground]} size={diameter / 2} />
    </View>
  );
});
