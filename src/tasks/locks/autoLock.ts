import type {Unsubscribe} from '../../device/Unsubscribe';
import type {Task} from '../../store/createAppStore';
import {appLeft, appReturned, locksChanged} from '../../store/slices/locks';

/** Tells the locks when the app leaves and returns. */
export const watchForAutoLock =
  (): Task<Unsubscribe> =>
  (dispatch, _getState, {device: {clock, lifecycle}}) =>
    lifecycle.onChange(phase =>
      dispatch(
        phase === 'background'
          ? appLeft(clock.now())
          : appReturned(clock.now()),
      ),
    );

/** Opens the camera, a picker or the share sheet, without that alone shutting the vault. */
export const withSystemUi =
  <Result>(open: () => Promise<Result>): Task<Promise<Result>> =>
  async dispatch => {
    dispatch(locksChanged({isSystemUiOpen: true}));
    try {
      return await open();
    } finally {
      dispatch(locksChanged({isSystemUiOpen: false}));
    }
  };
