import {offsetIn} from '../../src/phone/namedZones';

test.each([
  ['Asia/Tokyo', '2027-03-07T15:00:59Z', 540],
  ['Asia/Kathmandu', '2027-03-07T22:00Z', 345],
  ['America/New_York', '2027-01-01T01:00Z', -300],
  ['Europe/London', '2027-03-28T00:59Z', 0],
  ['Europe/London', '2027-03-28T01:00Z', 60],
  ['Nowhere/Else', '2027-03-28T01:00Z', null],
])('the offset of %s at %s is %s', (zone, time, offset) => {
  expect(offsetIn(zone, Date.parse(time))).toBe(offset);
});
