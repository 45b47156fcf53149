import {aMoment, START} from './builders';

export const aMeasurementSet = ({day = 0, ...fields} = {}) => ({
  id: `measurements-${day}`,
  date: START + day,
  waistCm: 99,
  hipsCm: null,
  chestCm: null,
  enteredAt: aMoment(day).takenAt,
  ...fields,
});
