import type Joi from 'joi';
import type { ReactElement } from 'react';
import { DateTimeField } from '../../components/form/DateTimeField';
import { useDateFormatter } from '../../components/SystemSettings';
import { createCorrectedStartSchema } from '../../domain/contactReport';
import { getRunStatus } from '../../domain/runs';
import {
  COUNT_DRAFT_KEY,
  createStartSchema,
  labelSchema,
  type LabelValues,
  type StartValues,
} from '../../domain/setup';
import { useCurrentRun, useProfile } from '../../hooks/useCount';
import { useServices } from '../../services/Services';
import { useAppSelector } from '../../store/hooks';
import { selectPreviousRun } from '../../store/selectors/runs';
import { editCount } from '../../store/thunks/profile';
import { LabelFields } from '../common/setup/LabelFields';
import { StartFields } from '../common/setup/StartFields';
import { SettingForm } from './SettingForm';

type CountValues = LabelValues & StartValues;

export function EditCountScreen(): ReactElement {
  const { clock } = useServices();
  const { formatTimestamp } = useDateFormatter();
  const { exLabel } = useProfile();
  const run = useCurrentRun();
  const previousRun = useAppSelector(selectPreviousRun);
  const startMode =
    getRunStatus(run, clock.now()) === 'upcoming' ? 'future' : 'past';

  function getSchema(values: CountValues): Joi.ObjectSchema {
    if (values.startAt === run.startAt) {
      return labelSchema;
    }
    return labelSchema.concat(
      previousRun
        ? createCorrectedStartSchema(
            previousRun.startAt,
            clock.now(),
            formatTimestamp(previousRun.startAt),
          )
        : createStartSchema(values, clock.now()),
    );
  }

  return (
    <SettingForm<CountValues>
      title="Count setup"
      description="This corrects your current count. To start a new one, use “We were in touch” on Home."
      draftKey={COUNT_DRAFT_KEY}
      initialValues={{ exLabel, startMode, startAt: run.startAt }}
      getSchema={getSchema}
      createSaveThunk={editCount}
      renderFields={props => (
        <>
          <LabelFields {...props} />
          {previousRun ? (
            <DateTimeField
              label="Last contact"
              mode="datetime"
              hint="The end of your previous count moves with it."
              value={new Date(props.values.startAt)}
              minimumDate={new Date(previousRun.startAt)}
              maximumDate={clock.now()}
              error={props.errors.startAt}
              onChange={date => props.onChange({ startAt: date.toISOString() })}
            />
          ) : (
            <StartFields {...props} />
          )}
        </>
      )}
    />
  );
}
