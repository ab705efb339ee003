export interface DeviceLinks {
  /** Reports the URL that launched the app, once, and each later one. Returns the unsubscribe function. */
  subscribe: (listener: (url: string) => void) => () => void;
}
