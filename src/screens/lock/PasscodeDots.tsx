import { useEffect, useState, type ReactElement } from 'react';
import { Animated } from 'react-native';
import styled from 'styled-components/native';
import { useReduceMotion } from '../../components/SystemSettings';
import { PASSCODE_LENGTH } from '../../domain/passcode';
import { spacing } from '../../theme/spacing';

interface PasscodeDotsProps {
  digitCount: number;
  /** The dots shake when this becomes true. */
  hasError: boolean;
}

const SHAKE_DISTANCE = 18;

export function PasscodeDots({
  digitCount,
  hasError,
}: PasscodeDotsProps): ReactElement {
  const isReduceMotionEnabled = useReduceMotion();
  const [offset] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (hasError && !isReduceMotionEnabled) {
      offset.setValue(SHAKE_DISTANCE);
      Animated.spring(offset, {
        toValue: 0,
        stiffness: 900,
        damping: 14,
        useNativeDriver: true,
      }).start();
    }
  }, [hasError, isReduceMotionEnabled, offset]);

  return (
    <DotRow
      accessible
      role="img"
      aria-label={`${digitCount} of ${PASSCODE_LENGTH} digits entered`}
      style={{ transform: [{ translateX: offset }] }}
    >
      {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
        <Dot key={index} $isFilled={index < digitCount} />
      ))}
    </DotRow>
  );
}

const DotRow = styled(Animated.View)`
  flex-direction: row;
  gap: ${spacing.lg}px;
  padding: ${spacing.xs}px 0;
`;

const Dot = styled.View<{ $isFilled: boolean }>`
  width: 14px;
  height: 14px;
  border-radius: 7px;
  border-width: 1.5px;
  border-color: ${({ theme }) => theme.colors.onScene};
  background-color: ${({ theme, $isFilled }) =>
    $isFilled ? theme.colors.onScene : 'transparent'};
`;
