import type {Unsubscribe} from '../device/Unsubscribe';
import {dayAt} from '../rules/days';
import type {Task} from '../store/createAppStore';
import {todayChanged} from '../store/session';
import {stopAll} from './stopAll';

/** Moves "today" on at midnight, and on return from the background. */
export const watchToday =
  (): Task<Unsubscribe> =>
  (dispatch, _getState, {device: {clock, lifecycle}}) => {
    const refresh = (): void => {
      dispatch(todayChanged(dayAt(clock.now(), clock.zone)));
    };
    return stopAll(clock.onMinute(refresh), lifecycle.onChange(refresh));
  };
