import type { FieldErrors } from '../../../domain/validation';

/** The props of a group of fields that onboarding and Settings share. */
export interface FieldsProps<Values> {
  values: Values;
  errors: FieldErrors<Values>;
  onChange(changes: Partial<Values>): void;
}
