import {
  getCountry,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';
import type {Region} from '../device/Region';

export const readRegion = (): Region => ({
  country: getCountry(),
  // The app's digits are Western, so a mark such as Arabic's becomes a point.
  decimalMark: getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
  uses24Hours: uses24HourClock(),
});
