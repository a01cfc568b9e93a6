import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import type { RootState } from './rootReducer';

export interface Persistence {
  /** Reads storage into the store. Rejects, and leaves writes disabled, if the read fails. */
  loadState(): Promise<{ isEmpty: boolean }>;
  /** Writes every dispatched change in one transaction and resolves to whether it is stored. */
  flushChanges(): Promise<boolean>;
  /** Empties storage and the store, and resolves to whether that succeeded. */
  clearState(): Promise<boolean>;
}

export interface ThunkContext {
  services: Services;
  persistence: Persistence;
  onWriteError(): void;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

/** A thunk that resolves to whether its change is in storage. */
export type SaveThunk = AppThunk<Promise<boolean>>;

export interface ListenerContext {
  dispatch: AppDispatch;
  getState(): RootState;
  services: Services;
  startListening: TypedStartListening<RootState, AppDispatch>;
}

/** Starts background work after a successful read and returns the function that stops it. */
export type StartListener = (context: ListenerContext) => () => void;
