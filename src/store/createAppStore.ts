import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import {
  persistReducer,
  persistStore,
  type PersistConfig,
  type Persistor,
} from 'redux-persist';
import type { Services } from '../services/Services';
import { dataDeleted } from './events';
import { LISTENERS } from './listeners';
import { createStorageEngine } from './persistence/storageEngine';
import {
  reduceRootState,
  TRANSIENT_SLICE_NAMES,
  writeFailed,
  type RootState,
} from './rootReducer';
import type { AppDispatch, Persistence, ThunkContext } from './types';

export interface AppStore extends Omit<Store<RootState>, 'dispatch'> {
  dispatch: AppDispatch;
  /** Stops the listeners that a successful read started. */
  stopListeners(): void;
}

/** Creates an empty store. Dispatch loadSavedData to fill it. */
export function createAppStore(
  services: Services,
  onWriteError: () => void,
): AppStore {
  const engine = createStorageEngine({
    storage: services.storage,
    onRollback: savedState => store.dispatch(writeFailed(savedState)),
    onClear: () => store.dispatch(dataDeleted()),
  });
  // The engine serializes row by row. redux-persist's typings omit `deserialize`.
  const persistConfig: PersistConfig<RootState> & { deserialize: boolean } = {
    key: 'root',
    storage: engine,
    blacklist: TRANSIENT_SLICE_NAMES,
    serialize: false,
    deserialize: false,
    timeout: 0,
  };
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch>();
  let persistor: Persistor | undefined;
  let stopFunctions: (() => void)[] = [];

  // redux-persist writes nothing before persistStore, which runs only once storage's content is known.
  async function startPersistor(): Promise<void> {
    if (persistor !== undefined) {
      return;
    }
    await new Promise<void>(resolve => {
      persistor = persistStore(store, null, resolve);
    });
    const { dispatch, getState } = store;
    const { startListening } = listenerMiddleware;
    stopFunctions = LISTENERS.map(startListener =>
      startListener({ dispatch, getState, services, startListening }),
    );
  }

  const persistence: Persistence = {
    async loadState() {
      const result = await engine.loadState();
      await startPersistor();
      return result;
    },
    flushChanges() {
      if (persistor === undefined) {
        return Promise.resolve(false);
      }
      // flush calls engine.setItem synchronously, but its promise does not report a failure.
      persistor.flush();
      return engine.waitForWrite();
    },
    async clearState() {
      const isCleared = await engine.clearState();
      if (isCleared) {
        await startPersistor();
      }
      return isCleared;
    },
  };

  const extraArgument: ThunkContext = { services, persistence, onWriteError };
  const reducer = persistReducer(persistConfig, reduceRootState);
  const store = configureStore({
    reducer,
    devTools: false,
    // Both checks walk the whole state on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });

  return {
    ...(store as Omit<AppStore, 'stopListeners'>),
    stopListeners: () => stopFunctions.forEach(stop => stop()),
  };
}
