import type {Unsubscribe} from '../device/Unsubscribe';

export const unsubscribeAll =
  (...stops: Unsubscribe[]): Unsubscribe =>
  () =>
    stops.forEach(stop => stop());
