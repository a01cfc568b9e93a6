import {
  createCollection,
  createRuns,
  createState,
  getDaysAgo,
} from '../../dev/sampleData/builders';
import type { UrgeLog } from '../../src/domain/records';
import { createInitialSetupValues } from '../../src/domain/setup';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import {
  createInitialState,
  type PersistedState,
} from '../../src/store/persistedState';
import { selectCurrentRun } from '../../src/store/selectors/runs';
import {
  journalEntryDeleted,
  journalEntrySaved,
} from '../../src/store/slices/journalEntries';
import { urgeLogSaved } from '../../src/store/slices/urgeLogs';
import { saveDraft } from '../../src/store/thunks/drafts';
import { completeOnboarding, editCount } from '../../src/store/thunks/profile';
import { reportContact, undoContact } from '../../src/store/thunks/runs';
import {
  deleteAllData,
  loadSavedData,
  saveChange,
} from '../../src/store/thunks/storage';
import type { SaveThunk } from '../../src/store/types';
import { createTestServices, type TestServices } from '../createTestServices';
import {
  createUnreliableStorage,
  type Fault,
  type UnreliableStorage,
} from './unreliableStorage';

export const CHANGES = [
  'typeDraft',
  'saveEntry',
  'deleteEntry',
  'logUrge',
  'reportContact',
  'undoContact',
  'editCount',
] as const;
export type Step =
  | (typeof CHANGES)[number]
  | 'deleteAllData'
  | 'wait'
  | 'relaunch';

type Records = Pick<
  PersistedState,
  'profile' | 'runs' | 'urgeLogs' | 'journalEntries'
>;

/** The records just after one change, and what the app has reported about that change. */
interface Checkpoint {
  records: Records;
  report: 'pending' | 'done' | 'failed';
}

/** What storage held at a relaunch, and the states that it was allowed to hold. */
export interface Observation {
  storedState: PersistedState;
  storedRecords: Records;
  /** The newest change reported as done, then each later change that was still pending. */
  allowedRecords: Records[];
}

function getRecords({
  profile,
  runs,
  urgeLogs,
  journalEntries,
}: Records): Records {
  return { profile, runs, urgeLogs, journalEntries };
}

function createUrgeLog(id: string, runId: string): UrgeLog {
  return {
    id,
    runId,
    at: getDaysAgo(1),
    urgeType: 'message',
    actionTaken: 'none',
    actedOn: false,
  };
}

/** Drives the real store through steps that do not wait for each other, on storage with faults. */
export class FaultSimulation {
  readonly observations: Observation[] = [];
  private readonly services: TestServices;
  private storage!: UnreliableStorage;
  private store!: AppStore;
  private checkpoints: Checkpoint[] = [];
  private entryCount = 0;

  constructor(private readonly faults: Fault[], urgeCount: number) {
    const urgeLogs = createCollection(
      Array.from({ length: urgeCount }, (_, index) =>
        createUrgeLog(`urge-${index}`, 'run-1'),
      ),
    );
    const state = createState({
      runs: createRuns([getDaysAgo(20), getDaysAgo(10)]),
      urgeLogs,
    });
    this.services = createTestServices(state);
    this.launch(state);
  }

  async runStep(step: Step): Promise<void> {
    if (step === 'wait') {
      this.storage.releaseSlowCalls();
      await jest.advanceTimersByTimeAsync(1);
    } else if (step === 'relaunch') {
      this.launch(await this.kill());
      await jest.advanceTimersByTimeAsync(1);
    } else if (this.store.getState().startup.loadStatus === 'loading') {
      await this.runStep('wait');
    } else if (step === 'deleteAllData') {
      this.addCheckpoint(
        this.store.dispatch(deleteAllData()),
        createInitialState(),
      );
    } else {
      this.addCheckpoint(
        this.store.dispatch(this.createThunk(step)),
        this.store.getState(),
      );
    }
  }

  /** Ends the process and records what storage holds. */
  async kill(): Promise<PersistedState> {
    this.storage.kill();
    await jest.advanceTimersByTimeAsync(1);
    this.store.stopListeners();
    const storedState = await this.services.readStoredState();
    const doneIndex = this.checkpoints
      .map(({ report }) => report)
      .lastIndexOf('done');
    const allowedRecords = this.checkpoints
      .slice(doneIndex)
      .filter(({ report }) => report !== 'failed')
      .map(({ records }) => records);
    this.observations.push({
      storedState,
      storedRecords: getRecords(storedState),
      allowedRecords,
    });
    return storedState;
  }

  private launch(storedState: PersistedState): void {
    this.checkpoints = [{ records: getRecords(storedState), report: 'done' }];
    this.storage = createUnreliableStorage(this.services.storage, this.faults);
    this.store = createAppStore(
      { ...this.services, storage: this.storage },
      () => undefined,
    );
    this.store.dispatch(loadSavedData());
  }

  private addCheckpoint(result: Promise<boolean>, state: Records): void {
    const checkpoint: Checkpoint = {
      records: getRecords(state),
      report: 'pending',
    };
    this.checkpoints.push(checkpoint);
    result.then(isDone => {
      checkpoint.report = isDone ? 'done' : 'failed';
    });
  }

  private createThunk(change: (typeof CHANGES)[number]): SaveThunk {
    const run = selectCurrentRun(this.store.getState());
    if (run === undefined) {
      return completeOnboarding(
        {
          ...createInitialSetupValues(new Date()),
          exLabel: 'J',
          reason: 'Calm',
        },
        true,
      );
    }
    // A draft and the entry that it becomes share this id.
    const id = `entry-${this.entryCount}`;
    const timestamp = new Date().toISOString();
    switch (change) {
      case 'typeDraft':
        return saveDraft(id, { body: timestamp });
      case 'saveEntry':
        this.entryCount += 1;
        return saveChange(
          journalEntrySaved({
            id,
            body: 'Text',
            createdAt: timestamp,
            updatedAt: timestamp,
          }),
          { draftKey: id },
        );
      case 'deleteEntry':
        return saveChange(journalEntryDeleted(`entry-${this.entryCount - 1}`));
      case 'logUrge':
        return saveChange(urgeLogSaved(createUrgeLog(timestamp, run.id)));
      case 'reportContact':
        return reportContact({ runId: run.id, contactAt: null, note: 'Note' });
      case 'undoContact':
        return undoContact(run.id);
      case 'editCount':
        return editCount({ exLabel: timestamp, startAt: timestamp });
    }
  }
}
