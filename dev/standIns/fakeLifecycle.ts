import type {
  AppLifecycle,
  LifecycleState,
} from '../../src/services/AppLifecycle';
import { createEmitter } from './createEmitter';

export interface FakeLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const { subscribe, emit } = createEmitter<LifecycleState>();
  let currentState: LifecycleState = 'active';
  return {
    subscribe,
    getState: () => currentState,
    setState(state) {
      currentState = state;
      emit(state);
    },
  };
}
