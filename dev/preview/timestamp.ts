import {format} from 'date-fns';

export const timestamp = (instant: number): string =>
  format(instant, 'yyyy-MM-dd HH:mm');
