import type { ReactElement } from 'react';
import { LineListField } from '../../../components/form/LineListField';
import { Stack } from '../../../components/Stack';
import { PROFILE_LIMITS, type RulesValues } from '../../../domain/setup';
import { trimLines } from '../../../domain/text';
import type { FieldsProps } from './FieldsProps';
import { Suggestions } from './Suggestions';

const SUGGESTIONS = [
  'No texts or calls',
  'No checking their profile',
  'No asking friends about them',
  'Only about the children, in writing',
  'Sleep on it before I reply',
];

export function RulesFields({
  values,
  onChange,
}: FieldsProps<RulesValues>): ReactElement {
  const filledRules = trimLines(values.rules);
  const hasRoom = filledRules.length < PROFILE_LIMITS.ruleCount;
  return (
    <Stack gap="xl">
      <LineListField
        lineName="rule"
        placeholder="A rule of your own"
        lines={values.rules}
        maxLineCount={PROFILE_LIMITS.ruleCount}
        characterLimit={PROFILE_LIMITS.ruleLength}
        onChange={rules => onChange({ rules })}
      />
      <Suggestions
        title="Or tap one to add it"
        suggestions={
          hasRoom ? SUGGESTIONS.filter(rule => !filledRules.includes(rule)) : []
        }
        onSelect={rule => onChange({ rules: [...filledRules, rule] })}
      />
    </Stack>
  );
}
