export interface Connectivity {
  /** False only when the device is known to have no network. */
  isOnline(): boolean;
  /** Calls `listener` when the network changes. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
