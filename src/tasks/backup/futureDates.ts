import {futureDateFixes} from '../../rules/backup/lastBackup';
import type {Task} from '../../store/createAppStore';
import {settingsChanged} from '../../store/slices/settings';
import {saveQuietly} from '../save';

/** Mends "Last backup" and its nudge once a clock that was ahead has been put right. */
export const dropFutureBackupDates =
  (): Task =>
  (dispatch, getState, {device: {clock}}) => {
    const fixes = futureDateFixes(getState().settings, clock.now());
    if (Object.keys(fixes).length > 0) {
      dispatch(saveQuietly(settingsChanged(fixes)));
    }
  };
