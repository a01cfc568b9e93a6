import type { ReactElement } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme/colors';

interface MedalGradientProps {
  id: string;
  top: ColorName;
  bottom: ColorName;
}

/** A gradient between two theme colors, for the Defs of an Svg. */
export function MedalGradient({
  id,
  top,
  bottom,
}: MedalGradientProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
      <Stop offset="0" stopColor={colors[top]} />
      <Stop offset="1" stopColor={colors[bottom]} />
    </LinearGradient>
  );
}
