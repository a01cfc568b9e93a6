/** Android's system Back button or gesture. */
export interface BackButton {
  /** The newest `handler` runs first and returns true to consume the press. */
  subscribe(handler: () => boolean): () => void;
}
