import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FieldLabel, FieldMessage } from '../../components/form/FieldParts';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { getUrgeType } from '../../content/urgeTypes';
import { URGE_TYPE_IDS, type UrgeAction } from '../../domain/records';
import { createUrgeSchema, type UrgeValues } from '../../domain/urgeHistory';
import { useServices } from '../../services/Services';
import { savePastUrge } from '../../store/thunks/writing';
import { URGE_ACTION_LABELS } from '../common/urgeLabels';
import { ChipChoiceField } from './editor/ChipChoiceField';
import { RecordEditor } from './editor/RecordEditor';
import { useRecordForm, type EditorParams } from './editor/useRecordForm';
import { getOutcomeLabel } from './UrgeSummary';

const TYPE_OPTIONS = [
  ...URGE_TYPE_IDS.map(value => ({ value, label: getUrgeType(value).label })),
  { value: null, label: 'Not sure' },
];
const ACTION_OPTIONS = Object.entries(URGE_ACTION_LABELS).map(
  ([value, label]) => ({ value: value as UrgeAction, label }),
);
const OUTCOME_OPTIONS = [false, true].map(value => ({
  value,
  label: getOutcomeLabel(value),
}));

export function UrgeEditorScreen({
  route: { params },
}: StaticScreenProps<EditorParams>): ReactElement {
  const { clock } = useServices();
  const form = useRecordForm({
    collection: 'urgeLogs',
    params,
    getInitialValues: (urgeLog): UrgeValues => ({
      at: urgeLog?.at ?? clock.now().toISOString(),
      urgeType: urgeLog?.urgeType ?? null,
      actionTaken: urgeLog?.actionTaken ?? 'none',
      actedOn: urgeLog?.actedOn ?? false,
    }),
    getSchema: initialValues => createUrgeSchema(clock.now(), initialValues.at),
    saveRecord: savePastUrge,
  });
  const { values, setFields } = form;

  return (
    <RecordEditor form={form}>
      <DateTimeField
        label="When was it?"
        mode="datetime"
        value={new Date(values.at)}
        maximumDate={clock.now()}
        error={form.errors.at}
        onChange={date => setFields({ at: date.toISOString() })}
      />
      <Stack gap="sm">
        <FieldLabel label="How did it go?" />
        <SegmentedControl
          label="How did it go?"
          options={OUTCOME_OPTIONS}
          value={values.actedOn}
          onChange={actedOn => setFields({ actedOn })}
        />
        <FieldMessage
          hint={
            values.actedOn
              ? 'This does not change your count. Only “We were in touch” on Home does.'
              : undefined
          }
        />
      </Stack>
      <ChipChoiceField
        label="What did you feel like doing?"
        options={TYPE_OPTIONS}
        value={values.urgeType}
        onChange={urgeType => setFields({ urgeType })}
      />
      <ChipChoiceField
        label={
          values.actedOn
            ? 'What did you try first?'
            : 'What did you do instead?'
        }
        options={ACTION_OPTIONS}
        value={values.actionTaken}
        onChange={actionTaken => setFields({ actionTaken })}
      />
    </RecordEditor>
  );
}
