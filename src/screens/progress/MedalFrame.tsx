import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Stack } from '../../components/Stack';

interface MedalFrameProps {
  size: number;
  /** SVG elements around the origin, within a radius of MEDAL_RADIUS. */
  shapes: ReactNode;
}

export const MEDAL_RADIUS = 51;
const VIEW_BOX = [-1, -1, 2, 2].map(factor => factor * MEDAL_RADIUS).join(' ');

/** Centers its children on `shapes`, and hides both from screen readers. */
export function MedalFrame({
  size,
  shapes,
  children,
}: PropsWithChildren<MedalFrameProps>): ReactElement {
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          {shapes}
        </Svg>
      </View>
      {children}
    </Stack>
  );
}
