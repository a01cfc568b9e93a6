import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface VerticalGradientProps {
  startColor: string;
  endColor: string;
  /** The fraction of the height at which `endColor` is reached. */
  endOffset?: number;
  endOpacity?: number;
}

/** Fills its parent with a top-to-bottom gradient. */
export function VerticalGradient({
  startColor,
  endColor,
  endOffset = 1,
  endOpacity = 1,
}: VerticalGradientProps): ReactElement {
  const gradientId = useId();
  // On a phone, a shape sized in percent keeps its first size when the Svg resizes. A viewBox rescales.
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={startColor} />
            <Stop
              offset={endOffset}
              stopColor={endColor}
              stopOpacity={endOpacity}
            />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
