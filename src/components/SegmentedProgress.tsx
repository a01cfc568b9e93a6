import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { Inline } from './Stack';

interface SegmentedProgressProps {
  segmentCount: number;
  filledCount: number;
  /** The name that screen readers speak. */
  label: string;
  isOnScene?: boolean;
}

export function SegmentedProgress({
  segmentCount,
  filledCount,
  label,
  isOnScene = false,
}: SegmentedProgressProps): ReactElement {
  const filledColor = isOnScene ? 'onScene' : 'primary';
  const emptyColor = isOnScene ? 'sceneControl' : 'divider';
  return (
    <Inline
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={segmentCount}
      aria-valuenow={filledCount}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <Segment
          key={index}
          $color={index < filledCount ? filledColor : emptyColor}
        />
      ))}
    </Inline>
  );
}

const Segment = styled.View<{ $color: ColorName }>`
  flex: 1;
  height: 6px;
  border-radius: 3px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
