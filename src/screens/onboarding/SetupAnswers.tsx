import {
  createContext,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createInitialSetupValues, type SetupValues } from '../../domain/setup';
import { useServices } from '../../services/Services';

interface SetupAnswers {
  getAnswers(): SetupValues;
  updateAnswers(changes: Partial<SetupValues>): void;
}

const SetupAnswersContext = createContext<SetupAnswers | null>(null);

function createSetupAnswers(now: Date): SetupAnswers {
  let answers = createInitialSetupValues(now);
  return {
    getAnswers: () => answers,
    updateAnswers(changes) {
      answers = { ...answers, ...changes };
    },
  };
}

/** Holds the answers in memory, above the question screens, so that Back keeps them. */
export function SetupAnswersProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { clock } = useServices();
  const [setupAnswers] = useState(() => createSetupAnswers(clock.now()));
  return (
    <SetupAnswersContext value={setupAnswers}>{children}</SetupAnswersContext>
  );
}

export function useSetupAnswers(): SetupAnswers {
  const setupAnswers = useContext(SetupAnswersContext);
  if (setupAnswers === null) {
    throw new Error('useSetupAnswers requires a SetupAnswersProvider');
  }
  return setupAnswers;
}
