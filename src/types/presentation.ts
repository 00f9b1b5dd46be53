/** The device functions that display exhibits. */
export interface Presentation {
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
}
