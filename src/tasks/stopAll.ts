import type {Unsubscribe} from '../device/Unsubscribe';

export const stopAll =
  (...stops: Unsubscribe[]): Unsubscribe =>
  () =>
    stops.forEach(stop => stop());
