import {redactedTrace, UserFacingError} from '../rules/errors';
import type {Task} from '../store/createAppStore';

const UNEXPECTED = 'Something went wrong in Weighstone. Please try again.';

export const logError =
  (error: unknown): Task =>
  (_dispatch, _getState, {device}) =>
    device.log(redactedTrace(error));

/** What to tell the user about an error. An unexpected one also goes to the phone's log. */
export const explainError =
  (error: unknown): Task<string> =>
  dispatch => {
    if (error instanceof UserFacingError) {
      return error.message;
    }
    dispatch(logError(error));
    return UNEXPECTED;
  };
