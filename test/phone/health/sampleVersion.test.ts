import {nextSampleVersion} from '../../../src/phone/health/sampleVersion';

test('versions follow the clock, and rise even when it stands or runs back', () => {
  const now = jest.spyOn(Date, 'now');

  const versions = [500, 500, 100, 900].map(instant => {
    now.mockReturnValueOnce(instant);
    return nextSampleVersion();
  });

  expect(versions).toEqual([500, 501, 502, 900]);
});
