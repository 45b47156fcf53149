import {DAY_MS, MINUTE_MS, WEEK_DAYS} from '../../src/rules/time/days';
import type {ControlsProps} from './ControlsProps';
import {timestamp} from './timestamp';

const TimeControls = ({device: {clock, lifecycle}}: ControlsProps) => {
  const leaveFor = (milliseconds: number): void => {
    lifecycle.moveTo('background');
    clock.advance(milliseconds);
    lifecycle.moveTo('foreground');
  };
  return (
    <fieldset>
      <legend>Clock: {timestamp(clock.now())}</legend>
      <button onClick={() => clock.advance(MINUTE_MS)}>+1 minute</button>
      <button onClick={() => clock.advance(DAY_MS)}>+1 day</button>
      <button onClick={() => clock.advance(WEEK_DAYS * DAY_MS)}>+1 week</button>
      <button onClick={() => leaveFor(0)}>Background and back</button>
      <button onClick={() => leaveFor(2 * MINUTE_MS)}>
        Background for 2 minutes
      </button>
    </fieldset>
  );
};

export default TimeControls;
