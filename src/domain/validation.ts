import Joi from 'joi';
import { formatCount, formatInteger } from '../utils/formatCount';
import { countCharacters, trimText } from './text';

export type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

export function getLengthError(
  text: string,
  maxLength: number,
): string | undefined {
  const excessCount = countCharacters(text) - maxLength;
  return excessCount > 0
    ? `That is ${formatCount(
        excessCount,
        'character',
      )} over the limit of ${formatInteger(maxLength)}.`
    : undefined;
}

/** Creates a schema from `getError`, which returns the message for an invalid value. */
export function createRuleSchema<Value>(
  getError: (value: Value) => string | undefined,
): Joi.Schema<Value> {
  return Joi.any<Value>().custom((value: Value, helpers) => {
    const message = getError(value);
    return message === undefined
      ? value
      : helpers.message({ custom: '{#message}' }, { message });
  });
}

/** Creates a text field's schema. Without `requiredMessage` the field is optional. */
export function createTextSchema(
  maxLength: number,
  requiredMessage?: string,
): Joi.Schema<string> {
  return createRuleSchema<string>(text =>
    trimText(text) === '' ? requiredMessage : getLengthError(text, maxLength),
  );
}

/** Creates the schema of a list of text lines. Blank lines are valid; trimLines drops them. */
export function createLinesSchema(maxLineLength: number): Joi.Schema<string[]> {
  return createRuleSchema<string[]>(lines =>
    lines.some(line => getLengthError(line, maxLineLength))
      ? `Keep each line to ${formatCount(maxLineLength, 'character')}.`
      : undefined,
  );
}

/** Returns a message for each invalid field. Fields that `schema` omits are valid. */
export function getFieldErrors<Values>(
  schema: Joi.ObjectSchema,
  values: Values,
): FieldErrors<Values> {
  const { error } = schema.validate(values, {
    abortEarly: false,
    allowUnknown: true,
  });
  const errors: FieldErrors<Values> = {};
  for (const { path, message } of error?.details ?? []) {
    errors[path[0] as keyof Values] ??= message;
  }
  return errors;
}
