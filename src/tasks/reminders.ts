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
    const outstanding = nextReminders(
      state,
      clock.now() - LATENESS_MS,
      clock.zone,
    );
    const isUnchanged =
      outstanding.join() === state.reminders.outstanding?.join();
    if (isUnchanged || data === 'loading' || data === 'unreadable') {
      return;
    }
    // If this fails part way, the next refresh starts over.
    dispatch(remindersChanged({outstanding: null}));
    const ahead = nextReminders(state, clock.now(), clock.zone);
    await notifications.schedule(ahead.map(at => ({at, ...REMINDER_TEXT})));
    dispatch(remindersChanged({outstanding}));
  };

export const refreshReminders =
  (): Task<Promise<unknown>> =>
  (dispatch, _getState, {queues}) =>
    bestEffort(queues.reminders(() => dispatch(scheduleIfChanged())));

const applyMode =
  (reminderMode: ReminderMode): Task =>
  (dispatch, getState) => {
    const remindersOffered =
      reminderMode !== 'off' || getState().settings.remindersOffered;
    // The system may have dropped what it was given while it had no permission.
    dispatch(remindersChanged({refusedMode: null, outstanding: null}));
    dispatch(saveSettings({reminderMode, remindersOffered}));
    dispatch(refreshReminders());
  };

/** Permission can be given or taken away in the system's settings. */
const checkPermission =
  (): Task<Promise<void>> =>
  async (dispatch, getState, {device: {notifications}}) => {
    const {refusedMode} = getState().reminders;
    const wanted = refusedMode ?? getState().settings.reminderMode;
    if (wanted === 'off') {
      return;
    }
    if (!(await notifications.isAllowed())) {
      dispatch(remindersChanged({refusedMode: wanted}));
    } else if (refusedMode) {
      dispatch(applyMode(refusedMode));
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

export const setReminderMode =
  (mode: ReminderMode): Task<Promise<void>> =>
  async (dispatch, _getState, {device: {notifications}}) => {
    const isAllowed =
      mode === 'off' || (await bestEffort(notifications.askPermission()));
    dispatch(
      isAllowed ? applyMode(mode) : remindersChanged({refusedMode: mode}),
    );
  };
