import type {Unsubscribe} from '../device/Unsubscribe';
import {dayAt} from '../rules/time/days';
import type {Task} from '../store/createAppStore';
import {todayChanged} from '../store/slices/session';
import {unsubscribeAll} from './unsubscribeAll';

/** Moves "today" on at midnight, and on return from the background. */
export const watchToday =
  (): Task<Unsubscribe> =>
  (dispatch, _getState, {device: {clock, lifecycle}}) => {
    const refresh = (): void => {
      dispatch(todayChanged(dayAt(clock.now(), clock.zone)));
    };
    return unsubscribeAll(clock.onMinute(refresh), lifecycle.onChange(refresh));
  };
