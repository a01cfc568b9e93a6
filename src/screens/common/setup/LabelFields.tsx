import type { ReactElement } from 'react';
import { TextField } from '../../../components/form/TextField';
import { PROFILE_LIMITS, type LabelValues } from '../../../domain/setup';
import type { FieldsProps } from './FieldsProps';

export function LabelFields({
  values,
  errors,
  onChange,
}: FieldsProps<LabelValues>): ReactElement {
  return (
    <TextField
      label="Nickname"
      placeholder="J, or “my ex”"
      hint="It shows on your Home screen."
      autoCorrect={false}
      returnKeyType="done"
      characterLimit={PROFILE_LIMITS.exLabel}
      isCountQuiet
      value={values.exLabel}
      error={errors.exLabel}
      onChangeText={exLabel => onChange({ exLabel })}
    />
  );
}
