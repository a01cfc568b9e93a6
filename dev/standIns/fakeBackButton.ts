import type { BackButton } from '../../src/services/BackButton';

export interface FakeBackButton extends BackButton {
  /** Returns whether a handler consumed the press. The navigator's own handler is not among them. */
  press(): boolean;
}

export function createFakeBackButton(): FakeBackButton {
  let handlers: (() => boolean)[] = [];
  return {
    subscribe(handler) {
      handlers = [handler, ...handlers];
      return () => {
        handlers = handlers.filter(other => other !== handler);
      };
    },
    press: () => handlers.some(handler => handler()),
  };
}
