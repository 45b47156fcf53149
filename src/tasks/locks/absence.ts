import type {Unsubscribe} from '../../device/Unsubscribe';
import type {Task} from '../../store/createAppStore';
import {appLeft, appReturned, locksChanged} from '../../store/locks';

/** Tells the locks when the app leaves and returns. */
export const watchAbsence =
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
export const onTrip =
  <Result>(trip: () => Promise<Result>): Task<Promise<Result>> =>
  async dispatch => {
    dispatch(locksChanged({isOnTrip: true}));
    try {
      return await trip();
    } finally {
      dispatch(locksChanged({isOnTrip: false}));
    }
  };
