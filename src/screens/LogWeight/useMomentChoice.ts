import {useCallback, useState} from 'react';
import {useDevice} from '../../contexts/DeviceContext';
import {momentNow} from '../../device/Clock';
import {
  dayOf,
  minuteOf,
  momentOn,
  type Day,
  type Moment,
} from '../../rules/time/days';

type MomentChoice = {
  /** Until the user picks a time, this keeps up with the clock. */
  current: () => Moment;
  pick: (day: Day, minute: number) => void;
  isChanged: boolean;
  isInFuture: boolean;
};

/** When a weigh-in was taken: at first its own time, this time on `day`, or now. */
export const useMomentChoice = (
  edited: Moment | undefined,
  day: Day | undefined,
): MomentChoice => {
  const {clock} = useDevice();
  const [picked, setPicked] = useState<Moment>();

  const suggested = (): Moment => {
    const now = momentNow(clock);
    return day === undefined || day === dayOf(now)
      ? now
      : momentOn(day, minuteOf(now), clock.zone);
  };

  return {
    current: () => {
      const {takenAt, utcOffsetMinutes} = picked ?? edited ?? suggested();
      return {takenAt, utcOffsetMinutes};
    },
    pick: useCallback(
      (pickedDay, minute) => {
        // Correcting the time of a weigh-in taken abroad keeps it abroad.
        const zone =
          edited && dayOf(edited) === pickedDay
            ? () => edited.utcOffsetMinutes
            : clock.zone;
        setPicked(momentOn(pickedDay, minute, zone));
      },
      [clock, edited],
    ),
    isChanged: picked !== undefined,
    isInFuture: picked !== undefined && picked.takenAt > clock.now(),
  };
};
