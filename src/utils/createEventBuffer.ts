export interface EventBuffer<Event> {
  emit(event: Event): void;
  /** Sets the one listener and passes it the buffered event. Returns the function that unsubscribes it. */
  subscribe(listener: (event: Event) => void): () => void;
  /** Discards the buffered event. */
  clear(): void;
}

/** Passes each event to the listener once. Without a listener it buffers the newest event. */
export function createEventBuffer<Event>(): EventBuffer<Event> {
  let currentListener: ((event: Event) => void) | undefined;
  let bufferedEvent: Event | undefined;

  function emit(event: Event): void {
    bufferedEvent = currentListener === undefined ? event : undefined;
    currentListener?.(event);
  }

  return {
    emit,
    subscribe(listener) {
      currentListener = listener;
      if (bufferedEvent !== undefined) {
        emit(bufferedEvent);
      }
      return () => {
        if (currentListener === listener) {
          currentListener = undefined;
        }
      };
    },
    clear() {
      bufferedEvent = undefined;
    },
  };
}
