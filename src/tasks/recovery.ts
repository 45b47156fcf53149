import type {Task} from '../store/createAppStore';
import {dataRecovered, recordsReplaced} from '../store/session';

/** Tries again to read data that was unreadable at launch. */
export const readDataAgain =
  (): Task<Promise<boolean>> =>
  async (dispatch, _getState, {recordStorage}) => {
    try {
      dispatch(recordsReplaced((await recordStorage.read()) ?? {}));
      dispatch(dataRecovered());
      return true;
    } catch {
      return false;
    }
  };
