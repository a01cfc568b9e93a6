import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Stack } from './Stack';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
}

/** A decorative ring around centered children, which carry the meaning. */
export function ProgressRing({
  progress,
  size,
  strokeWidth,
  children,
}: PropsWithChildren<ProgressRingProps>): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.divider} />
          {progress > 0 && (
            <Circle
              {...circleProps}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </Stack>
  );
}
