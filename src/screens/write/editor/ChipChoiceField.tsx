import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { FieldLabel } from '../../../components/form/FieldParts';
import { Inline, Stack } from '../../../components/Stack';

interface ChipChoiceFieldProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice among chips. */
export function ChipChoiceField<Value>({
  label,
  options,
  value,
  onChange,
}: ChipChoiceFieldProps<Value>): ReactElement {
  return (
    <Stack gap="sm">
      <FieldLabel label={label} />
      <Inline wraps gap="sm" role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Inline>
    </Stack>
  );
}
