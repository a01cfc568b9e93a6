import type { Frequency } from '../../domain/records';
import {
  isSafetyPlanEmpty,
  SAFETY_PLAN_DRAFT_KEY,
  trimSafetyPlan,
  type SafetyPlanValues,
} from '../../domain/safetyPlan';
import { safetyPlanSaved } from '../slices/safetyPlan';
import {
  selfCheckAnswerSaved,
  selfCheckAnswersCleared,
} from '../slices/selfCheckAnswers';
import { sessionProgressSaved } from '../slices/sessionProgress';
import type { SaveThunk } from '../types';
import { saveChange } from './storage';

/** Completing a session again keeps its first `completedAt`. */
export function completeSession(sessionId: number): SaveThunk {
  return (dispatch, getState, { services }) => {
    const completedAt =
      getState().sessionProgress[sessionId]?.completedAt ??
      services.clock.now().toISOString();
    return dispatch(
      saveChange(sessionProgressSaved({ sessionId, completedAt })),
    );
  };
}

/** A null `answer` clears the statement's answer. */
export function saveSelfCheckAnswer(
  statementId: number,
  answer: Frequency | null,
): SaveThunk {
  return (dispatch, _getState, { services }) => {
    const updatedAt = services.clock.now().toISOString();
    return dispatch(
      saveChange(selfCheckAnswerSaved({ statementId, answer, updatedAt })),
    );
  };
}

export function clearSelfCheckAnswers(): SaveThunk {
  return saveChange(selfCheckAnswersCleared());
}

/** Saving empty `values` removes the plan. */
export function saveSafetyPlan(values: SafetyPlanValues): SaveThunk {
  return (dispatch, _getState, { services }) => {
    const updatedAt = services.clock.now().toISOString();
    const plan = isSafetyPlanEmpty(values)
      ? null
      : { ...trimSafetyPlan(values), updatedAt };
    return dispatch(
      saveChange(safetyPlanSaved(plan), { draftKey: SAFETY_PLAN_DRAFT_KEY }),
    );
  };
}
