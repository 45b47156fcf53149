import {useEffect, useReducer} from 'react';
import type {ControlsProps} from './ControlsProps';
import DataControls from './DataControls';
import FaultControls from './FaultControls';
import HealthControls from './HealthControls';
import ReminderControls from './ReminderControls';
import TimeControls from './TimeControls';

const REFRESH_MS = 250;

const Controls = ({device}: ControlsProps) => {
  // The fakes are plain objects, which don't say when the app changes them.
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <DataControls device={device} />
      <TimeControls device={device} />
      <HealthControls device={device} />
      <ReminderControls device={device} />
      <FaultControls device={device} />
    </>
  );
};

export default Controls;
