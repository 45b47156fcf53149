import {getTimeZone} from 'react-native-localize';
import {systemZone, type Zone} from '../rules/time/days';
import {offsetIn} from './namedZones';

const zoneAtLaunch = getTimeZone();

/** Hermes's `Date` stays in the zone that it started in, so after a flight this goes by name. */
export const phoneZone: Zone = instant => {
  const name = getTimeZone();
  const offset = name === zoneAtLaunch ? null : offsetIn(name, instant);
  return offset ?? systemZone(instant);
};
