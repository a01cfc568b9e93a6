import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing } from 'react-native';
import styled from 'styled-components/native';
import { radii } from '../theme/spacing';
import { useReduceMotion } from './SystemSettings';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The name that screen readers speak. */
  label: string;
}

const EASE_DURATION_MS = 500;

export function ProgressBar({
  progress,
  label,
}: ProgressBarProps): ReactElement {
  const isReduceMotionEnabled = useReduceMotion();
  const [animatedProgress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(animatedProgress, {
      toValue: progress,
      duration: isReduceMotionEnabled ? 0 : EASE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [animatedProgress, progress, isReduceMotionEnabled]);

  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Fill
        style={[fillOrigin, { transform: [{ scaleX: animatedProgress }] }]}
      />
    </Track>
  );
}

const fillOrigin = { transformOrigin: 'left' };

const Track = styled.View`
  height: 8px;
  overflow: hidden;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;

const Fill = styled(Animated.View)`
  flex: 1;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.primary};
`;
