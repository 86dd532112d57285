export type AppVisibility = 'foreground' | 'background';

export interface Lifecycle {
  /** Returns the unsubscribe function. */
  subscribeToVisibility: (listener: (visibility: AppVisibility) => void) => () => void;
  /** Hides the app's content from the app switcher and from screenshots. */
  setContentHidden: (isHidden: boolean) => Promise<void>;
}
