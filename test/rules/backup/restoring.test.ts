import {contentsText} from '../../../src/rules/backup/restoring';
import {someRecords} from '../../support/builders';

test('the contents line always counts goals, weigh-ins and photos', () => {
  expect(contentsText(someRecords())).toBe('0 goals, 0 weigh-ins and 0 photos');
});

test('it counts another kind once there is one', () => {
  expect(contentsText(someRecords({measurements: [{id: 'waist'}]}))).toBe(
    '0 goals, 0 weigh-ins, 1 measurement and 0 photos',
  );
});
