import type {Unsubscribe} from './Unsubscribe';

export type Phase = 'foreground' | 'background';

export type Lifecycle = {
  /**
   * Reports each move between the two. A system prompt over the app, such as
   * Face ID, is not a move; on Android, a trip to a picker or the camera is.
   */
  onChange: (listener: (phase: Phase) => void) => Unsubscribe;
};
