import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { FieldLabel } from '../../components/form/FieldParts';
import { Inline, Stack } from '../../components/Stack';
import { URGE_TYPE_IDS, type Pull } from '../../domain/records';
import { getPullLabel } from './nightLabels';

const PULLS: readonly Pull[] = [...URGE_TYPE_IDS, 'other'];

interface PullsFieldProps {
  value: Pull[];
  /** Receives the selection in the order of the chips. */
  onChange(pulls: Pull[]): void;
}

export function PullsField({ value, onChange }: PullsFieldProps): ReactElement {
  function togglePull(toggledPull: Pull): void {
    onChange(
      PULLS.filter(pull =>
        pull === toggledPull ? !value.includes(pull) : value.includes(pull),
      ),
    );
  }

  return (
    <Stack gap="sm">
      <FieldLabel label="What pulled at you?" isOptional />
      <Inline wraps gap="sm">
        {PULLS.map(pull => (
          <Chip
            key={pull}
            label={getPullLabel(pull)}
            isSelected={value.includes(pull)}
            onPress={() => togglePull(pull)}
          />
        ))}
      </Inline>
    </Stack>
  );
}
