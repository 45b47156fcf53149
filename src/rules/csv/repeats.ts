import type {WeighIn} from '../records';
import {repeatTest} from '../repeats';
import type {FileReading} from './readRows';

export const splitRepeats = (
  readings: FileReading[],
  weighIns: WeighIn[],
): {fresh: FileReading[]; repeats: FileReading[]} => {
  const isRepeat = repeatTest(weighIns);
  const fresh: FileReading[] = [];
  const repeats: FileReading[] = [];
  readings.forEach(reading =>
    (isRepeat(reading, reading.hasTime) ? repeats : fresh).push(reading),
  );
  return {fresh, repeats};
};
