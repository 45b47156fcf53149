import {useState} from 'react';
import {useDevice} from '../../contexts/DeviceContext';
import {useNotation} from '../../hooks/useNotation';
import {
  girthRule,
  isValidGirth,
  lengthDigits,
  parseLength,
} from '../../rules/body/lengths';
import {
  BODY_SITES,
  type BodySite,
  type MeasurementSet,
} from '../../rules/records/records';
import type {Day} from '../../rules/time/days';
import {useAppSelector} from '../../store/hooks';
import {selectMeasurements} from '../../store/slices/measurements';
import {selectToday} from '../../store/slices/session';

type MeasurementForm = {
  /** The set as the form now has it, which may not be valid. */
  set: MeasurementSet;
  hasChanges: boolean;
  dateProblem: string | null;
  problemOf: (site: BodySite) => string | null;
  textOf: (site: BodySite) => string;
  type: (site: BodySite, text: string) => void;
  pickDate: (date: Day) => void;
};

/** A day has one set, so adding to a day that has one shows it and adds to it. */
export const useMeasurementForm = (
  edited: MeasurementSet | undefined,
): MeasurementForm => {
  const {clock, random} = useDevice();
  const notation = useNotation();
  const today = useAppSelector(selectToday);
  const sets = useAppSelector(selectMeasurements);
  const [blank] = useState(() => ({
    id: random.uuid(),
    waistCm: null,
    hipsCm: null,
    chestCm: null,
  }));
  const [date, pickDate] = useState(edited?.date ?? today);
  const [typed, setTyped] = useState<Partial<Record<BodySite, string>>>({});

  const sameDay = sets.find(other => other.date === date);
  const set = {...(edited ?? sameDay ?? blank), date, enteredAt: clock.now()};
  for (const site of BODY_SITES) {
    // An untouched field keeps its unrounded value.
    set[site] =
      typed[site] === undefined
        ? set[site]
        : parseLength(typed[site], notation.unit);
  }

  return {
    set,
    hasChanges:
      Object.keys(typed).length > 0 || date !== (edited?.date ?? date),
    dateProblem:
      sameDay && sameDay.id !== set.id
        ? 'That day already has measurements'
        : null,
    problemOf: site =>
      set[site] === null || isValidGirth(set[site])
        ? null
        : girthRule(notation),
    textOf: site =>
      typed[site] ??
      (set[site] === null ? '' : lengthDigits(set[site], notation)),
    type: (site, text) => setTyped({...typed, [site]: text}),
    pickDate,
  };
};
