export interface NetworkStatus {
  /** Reports the current status and every change. Returns the function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
