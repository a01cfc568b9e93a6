import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Card } from '../../components/Card';
import { FieldMessage } from '../../components/form/FieldParts';
import { Icon } from '../../components/Icon';
import { Inline, Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';

const QUESTION = 'Did you keep your distance?';

interface DistanceFieldProps {
  /** Names the night above the question. */
  nightText: string;
  /** Null until the user answers. */
  value: boolean | null;
  onChange(keptDistance: boolean): void;
}

export function DistanceField({
  nightText,
  value,
  onChange,
}: DistanceFieldProps): ReactElement {
  return (
    <Stack gap="md">
      <Stack>
        <ThemedText variant="caption" color="secondaryText">
          {nightText}
        </ThemedText>
        <ThemedText role="heading" variant="subtitle">
          {QUESTION}
        </ThemedText>
      </Stack>
      <Inline role="radiogroup" aria-label={QUESTION} gap="md">
        {[true, false].map(keptDistance => {
          const label = keptDistance ? 'Yes' : 'No';
          const isSelected = keptDistance === value;
          return (
            <Option
              key={label}
              role="radio"
              aria-checked={isSelected}
              isSelected={isSelected}
              onPress={() => onChange(keptDistance)}
            >
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'primaryText' : 'inputBorder'}
                size={24}
              />
              <ThemedText
                variant="label"
                weight="semibold"
                color={isSelected ? 'primaryText' : 'text'}
              >
                {label}
              </ThemedText>
            </Option>
          );
        })}
      </Inline>
      <FieldMessage hint="A message you didn't answer, or contact for children, court or safety, still counts as yes." />
    </Stack>
  );
}

const Option = styled(Card)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  min-height: 60px;
`;
