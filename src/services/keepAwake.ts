export interface KeepAwake {
  /** Keeps the screen on until the returned function is called, so it can be an effect's body. */
  activate: () => () => void;
}
