import { v4 as createUuid } from 'uuid';
import { getGoalDays } from '../../domain/goal';
import type { Profile } from '../../domain/records';
import {
  createRun,
  getStartFields,
  resolveContactTime,
} from '../../domain/runs';
import type { LabelValues, SetupValues, StartValues } from '../../domain/setup';
import { trimLines, trimText } from '../../domain/text';
import { DEFAULT_THEMES } from '../../theme/themes';
import { onboardingCompleted } from '../events';
import { selectCurrentRun, selectPreviousRun } from '../selectors/runs';
import { profileEdited } from '../slices/profile';
import { startChanged } from '../slices/runs';
import { onboardingWriteSettled } from '../slices/startup';
import type { SaveThunk } from '../types';
import { saveChange, type SaveOptions } from './storage';

export function completeOnboarding(
  values: SetupValues,
  areRemindersOn: boolean,
): SaveThunk {
  return async (dispatch, getState, { services }) => {
    if (getState().profile !== null) {
      return false;
    }
    const now = services.clock.now();
    const { startMode, startAt, reminderTime } = values;
    const profile: Profile = {
      id: createUuid(),
      exLabel: trimText(values.exLabel),
      reason: trimText(values.reason),
      rules: trimLines(values.rules),
      goalDays: getGoalDays(values),
      startMode,
      startAt,
      reminderTime,
      nightlyReminderOn: areRemindersOn,
      milestoneRemindersOn: areRemindersOn,
      themeId: DEFAULT_THEMES.light.id,
      followsSystemColorScheme: true,
      createdAt: now.toISOString(),
    };
    const run = createRun({ id: createUuid(), index: 0, startAt }, now);
    const isSaved = await dispatch(
      saveChange(onboardingCompleted({ profile, run })),
    );
    dispatch(onboardingWriteSettled());
    return isSaved;
  };
}

export function editProfile(
  changes: Partial<Profile>,
  options?: SaveOptions,
): SaveThunk {
  return saveChange(profileEdited(changes), options);
}

/** Saves the label and the current run's start. A later run's start is also the previous run's end. */
export function editCount(
  values: LabelValues & Pick<StartValues, 'startAt'>,
  options?: SaveOptions,
): SaveThunk {
  return async (dispatch, getState, { services }) => {
    const now = services.clock.now();
    const run = selectCurrentRun(getState());
    const previousRun = selectPreviousRun(getState());
    const labelChange = profileEdited({ exLabel: trimText(values.exLabel) });
    if (run?.startAt === values.startAt) {
      return dispatch(saveChange(labelChange, options));
    }
    const startAt = previousRun
      ? resolveContactTime(new Date(values.startAt), previousRun.startAt, now)
      : values.startAt;
    if (run === undefined || startAt === null) {
      return false;
    }
    return dispatch(
      saveChange(
        [
          labelChange,
          startChanged({ id: run.id, ...getStartFields(startAt, now) }),
        ],
        options,
      ),
    );
  };
}
