import {isoDate} from '../rules/time/dateText';
import {bytesOfText} from '../rules/utf8';
import type {Task} from '../store/createAppStore';
import {selectToday} from '../store/slices/session';
import {exportFile, type Destination} from './exportFile';
import type {Job} from './Job';

/** Gives the user a CSV file named for its subject and today. False if they cancel. */
export const exportCsv =
  (
    subject: string,
    text: string,
    destination: Destination,
    job: Job,
  ): Task<Promise<boolean>> =>
  (dispatch, getState) => {
    const name = `weighstone-${subject}-${isoDate(selectToday(getState()))}.csv`;
    return dispatch(
      exportFile(
        {
          name,
          mimeType: 'text/csv',
          write: append => append(bytesOfText(text)),
        },
        destination,
        job,
      ),
    );
  };
