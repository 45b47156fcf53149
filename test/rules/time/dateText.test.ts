import {dateRange} from '../../../src/rules/time/dateText';
import {START} from '../../support/builders';

test.each([
  [0, '4 to 10 Jan'],
  [22, '26 Jan to 1 Feb'],
  [-7, '28 Dec 2026 to 3 Jan 2027'],
  [-14, '21 to 27 Dec 2026'],
])('the week from day %d reads %s', (day, text) => {
  expect(dateRange(START + day, START + day + 6, START)).toBe(text);
});
