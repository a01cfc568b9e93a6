import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/spacing';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The name that screen readers speak for the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Sizes the control by its labels. Set it inside a row, where Yoga widens the parent of growing segments to the whole line. */
  isCompact?: boolean;
}

/** A single choice among a few short options. Segments wrap when they do not fit. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            $isSelected={isSelected}
            $isCompact={isCompact}
            onPress={() => onChange(option.value)}
          >
            <ThemedText
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'primaryText' : 'secondaryText'}
            >
              {option.label}
            </ThemedText>
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  padding: 3px;
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;

const Segment = styled(Touchable)<{
  $isSelected: boolean;
  $isCompact: boolean;
}>`
  flex-grow: ${({ $isCompact }) => ($isCompact ? 0 : 1)};
  align-items: center;
  justify-content: center;
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 0 ${spacing.xs}px;
  border-radius: ${radii.card - 3}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.surface : 'transparent'};
`;
