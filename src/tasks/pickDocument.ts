import type {PickedDocument} from '../device/Documents';
import type {Task} from '../store/createAppStore';
import {onTrip} from './locks/absence';

export const pickDocument =
  (): Task<Promise<PickedDocument | null>> =>
  (dispatch, _getState, {device}) =>
    dispatch(onTrip(device.documents.pick));
