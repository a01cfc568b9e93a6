import Joi from 'joi';
import type { IsoTimestamp, Run, UrgeLog } from './records';
import { createRuleSchema } from './validation';

export type UrgeValues = Omit<UrgeLog, 'id' | 'runId'>;

/** Rejects a time after `now`, except `initialAt`, which a clock change can put in the future. */
export function createUrgeSchema(
  now: Date,
  initialAt: IsoTimestamp,
): Joi.ObjectSchema {
  return Joi.object({
    at: createRuleSchema<IsoTimestamp>(at =>
      at !== initialAt && at > now.toISOString()
        ? 'Choose a time that is not in the future.'
        : undefined,
    ),
  });
}

/** Returns the run that was open at `time`, or the first run if `time` precedes all. `runs` is newest first. */
export function findRunAt(
  runs: readonly Run[],
  time: IsoTimestamp,
): Run | undefined {
  return runs.find(run => run.startAt <= time) ?? runs.at(-1);
}
