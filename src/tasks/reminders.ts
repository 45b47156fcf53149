import type {Unsubscribe} from '../device/Unsubscribe';
import type {ReminderMode} from '../rules/records/records';
import {nextReminders, REMINDER_TEXT} from '../rules/reminders';
import {MINUTE_MS} from '../rules/time/days';
import type {Task} from '../store/createAppStore';
import {remindersChanged} from '../store/slices/reminders';
import {bestEffort} from './bestEffort';
import {saveSettings} from './save';
import {unsubscribeAll} from './unsubscribeAll';

/** Android can show a reminder this late, and scheduling again would cancel it. */
const LATENESS_MS = 60 * MINUTE_MS;

const scheduleIfChanged =
  (): Task<Promise<void>> =>
  async (dispatch, getState, {device: {clock, notifications}}) => {
    const state = getState();
    const {data} = state.session;
    const now = clock.now();
    const outstanding = nextReminders(state, now - LATENESS_MS, clock.zone);
    const isUnchanged =
      outstanding.join() === state.reminders.outstanding?.join();
    if (isUnchanged || data === 'loading' || data === 'unreadable') {
      return;
    }
    // If this fails part way, the next refresh starts over.
    dispatch(remindersChanged({outstanding: null}));
    await notifications.schedule(
      outstanding.filter(at => at > now).map(at => ({at, ...REMINDER_TEXT})),
      outstanding.filter(at => at <= now),
    );
    dispatch(remindersChanged({outstanding}));
  };

export const refreshReminders =
  (): Task<Promise<unknown>> =>
  (dispatch, _getState, {queues}) =>
    bestEffort(queues.reminders(() => dispatch(scheduleIfChanged())));

export const dismissReminder =
  (): Task<Promise<unknown>> =>
  (_dispatch, _getState, {device}) =>
    bestEffort(device.notifications.dismissShown());

const notePermission =
  (isAllowed: boolean): Task =>
  dispatch => {
    // The system may have dropped what it was given while it had no permission.
    dispatch(remindersChanged({isRefused: !isAllowed, outstanding: null}));
    dispatch(refreshReminders());
  };

/** Permission can be given or taken away in the system's settings. */
const checkPermission =
  (): Task<Promise<void>> =>
  async (dispatch, getState, {device: {notifications}}) => {
    if (getState().settings.reminderMode === 'off') {
      return;
    }
    const isAllowed = await notifications.isAllowed();
    const wasAllowed = !getState().reminders.isRefused;
    if (isAllowed !== wasAllowed) {
      dispatch(notePermission(isAllowed));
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
    return unsubscribeAll(
      clock.onMinute(refresh),
      lifecycle.onChange(refresh),
      notifications.onTap(() =>
        dispatch(remindersChanged({isTapWaiting: true})),
      ),
    );
  };

/** The choice is kept even if the system refuses, and takes effect once it allows. */
export const setReminderMode =
  (reminderMode: ReminderMode): Task<Promise<void>> =>
  async (dispatch, getState, {device: {notifications}}) => {
    const isOn = reminderMode !== 'off';
    const isAllowed =
      !isOn || (await notifications.askPermission().catch(() => false));
    const remindersOffered = isOn || getState().settings.remindersOffered;
    if (dispatch(saveSettings({reminderMode, remindersOffered}))) {
      dispatch(notePermission(isAllowed));
    }
  };
