import type {Unsubscribe} from '../../device/Unsubscribe';
import type {Task} from '../../store/createAppStore';
import {unsubscribeAll} from '../unsubscribeAll';
import {readFromHealth, type Depth} from './reading';
import {writeToHealth} from './writing';

export const syncHealth =
  (depth: Depth): Task<Promise<unknown>> =>
  dispatch =>
    Promise.all([dispatch(writeToHealth()), dispatch(readFromHealth(depth))]);

/** Syncs now, on each return to the app, and whenever the store hints at a new sample. */
export const watchHealth =
  (): Task<Unsubscribe> =>
  (dispatch, _getState, {device: {health, lifecycle}}) => {
    dispatch(syncHealth('everything'));
    return unsubscribeAll(
      lifecycle.onChange(
        phase => phase === 'foreground' && dispatch(syncHealth('recent')),
      ),
      health.onNewSample(() => dispatch(readFromHealth('recent'))),
    );
  };
