import type {ControlsProps} from './ControlsProps';
import {timestamp} from './timestamp';

const ReminderControls = ({device: {notifications}}: ControlsProps) => (
  <fieldset>
    <legend>Reminders scheduled: {notifications.scheduled.length}</legend>
    <ul aria-label="Scheduled reminders">
      {notifications.scheduled.map(({at, title, body}) => (
        <li key={at}>
          <button
            title={`${title}: ${body}`}
            onClick={() => notifications.tap()}>
            {timestamp(at)}
          </button>
        </li>
      ))}
    </ul>
  </fieldset>
);

export default ReminderControls;
