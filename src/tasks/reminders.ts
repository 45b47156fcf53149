import type {Unsubscribe} from '../device/Unsubscribe';
import type {ReminderMode} from '../rules/records';
import {nextReminders, REMINDER_TEXT} from '../rules/reminders';
import type {Task} from '../store/createAppStore';
import {remindersChanged} from '../store/reminders';
import {bestEffort} from './bestEffort';
import {saveSettings} from './save';
import {stopAll} from './stopAll';

const scheduleIfChanged =
  (): Task<Promise<void>> =>
  async (dispatch, getState, {device: {clock, notifications}}) => {
    const state = getState();
    const {data} = state.session;
    const instants = nextReminders(state, clock.now(), clock.zone);
    const isUnchanged = instants.join() === state.reminders.scheduled?.join();
    if (isUnchanged || data === 'loading' || data === 'unreadable') {
      return;
    }
    // If this fails part way, the next refresh starts over.
    dispatch(remindersChanged({scheduled: null}));
    await notifications.schedule(instants.map(at => ({at, ...REMINDER_TEXT})));
    dispatch(remindersChanged({scheduled: instants}));
  };

export const refreshReminders =
  (): Task<Promise<unknown>> =>
  (dispatch, _getState, {turns}) =>
    bestEffort(turns.reminders(() => dispatch(scheduleIfChanged())));

/** Permission can be given or taken away in the system's settings. */
const checkPermission =
  (): Task<Promise<void>> =>
  async (dispatch, getState, {device: {notifications}}) => {
    const {settings, reminders} = getState();
    if (settings.reminderMode !== 'off' || reminders.isRefused) {
      dispatch(
        remindersChanged({isRefused: !(await notifications.isAllowed())}),
      );
    }
  };

/** Notes taps, and follows the clock and the time zone. */
export const watchReminders =
  (): Task<Unsubscribe> =>
  (dispatch, _getState, {device: {clock, lifecycle, notifications}}) => {
    const refresh = (): void => {
      bestEffort(dispatch(checkPermission()));
      dispatch(refreshReminders());
    };
    refresh();
    return stopAll(
      clock.onMinute(refresh),
      lifecycle.onChange(refresh),
      notifications.onTap(() =>
        dispatch(remindersChanged({isTapWaiting: true})),
      ),
    );
  };

export const setReminderMode =
  (reminderMode: ReminderMode): Task<Promise<void>> =>
  async (dispatch, _getState, {device: {notifications}}) => {
    const isRefused =
      reminderMode !== 'off' &&
      !(await bestEffort(notifications.askPermission()));
    dispatch(remindersChanged({isRefused}));
    if (!isRefused) {
      dispatch(saveSettings({reminderMode, remindersOffered: true}));
    }
  };
