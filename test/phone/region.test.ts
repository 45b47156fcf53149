import {getNumberFormatSettings} from 'react-native-localize';
import {readRegion} from '../../src/phone/region';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'DE',
  getNumberFormatSettings: jest.fn(),
  uses24HourClock: () => true,
}));

test.each([
  [',', ','],
  ['.', '.'],
  ['٫', '.'],
])(
  'a phone whose separator is "%s" gets the mark "%s"',
  (decimalSeparator, decimalMark) => {
    getNumberFormatSettings.mockReturnValue({decimalSeparator});

    expect(readRegion()).toEqual({
      country: 'DE',
      decimalMark,
      uses24Hours: true,
    });
  },
);
