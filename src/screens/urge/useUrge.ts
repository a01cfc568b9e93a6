import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { UrgeAction, UrgeTypeId } from '../../domain/records';
import { useServices } from '../../services/Services';
import { useAppDispatch } from '../../store/hooks';
import {
  restartBlocked,
  restartUnblocked,
} from '../../store/slices/runtimeRestart';
import { logUrge } from '../../store/thunks/urges';

export interface Urge {
  urgeType: UrgeTypeId | null;
  /** The last action used. */
  actionTaken: UrgeAction;
  /** Whether the next step of `urgeType` is checked. */
  isStepDone: boolean;
  chooseType(urgeType: UrgeTypeId | null): void;
  recordAction(action: UrgeAction): void;
  toggleStep(): void;
  /** Resolves to whether the urge is stored. */
  saveOutcome(actedOn: boolean): Promise<boolean>;
}

/** The urge in progress. Nothing is stored until it has an outcome. */
export function useUrge(): Urge {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const [{ id, at }] = useState(() => ({
    id: createUuid(),
    at: clock.now().toISOString(),
  }));
  const [urgeType, setUrgeType] = useState<UrgeTypeId | null>(null);
  const [actions, setActions] = useState<UrgeAction[]>([]);
  const [isStepDone, setIsStepDone] = useState(false);
  const actionTaken = actions[actions.length - 1] ?? 'none';

  useEffect(() => {
    dispatch(restartBlocked());
    return () => {
      dispatch(restartUnblocked());
    };
  }, [dispatch]);

  function recordAction(action: UrgeAction): void {
    setActions([...actions, action]);
  }

  return {
    urgeType,
    actionTaken,
    isStepDone,
    recordAction,
    chooseType(chosenType) {
      setUrgeType(chosenType);
      setIsStepDone(false);
    },
    toggleStep() {
      if (isStepDone) {
        setActions(actions.filter(action => action !== 'nextStep'));
      } else {
        recordAction('nextStep');
      }
      setIsStepDone(!isStepDone);
    },
    saveOutcome: actedOn =>
      dispatch(logUrge({ id, at, urgeType, actionTaken, actedOn })),
  };
}
