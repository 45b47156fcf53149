import * as sdk from 'react-native-health-connect';
import {healthStore} from '../../../src/phone/health/healthStore.android';

jest.mock('react-native-localize', () => ({getTimeZone: () => 'UTC'}));
jest.mock('react-native-health-connect');

const RECORD = {
  time: '2027-01-04T07:00:00Z',
  weight: {inKilograms: 75},
  metadata: {id: 'A'},
};

const aPage = fields => ({
  upsertionChanges: [],
  deletionChanges: [],
  nextChangesToken: 'next',
  ...fields,
});

test('a full read takes its token first, so that nothing falls between the two', async () => {
  sdk.getChanges.mockResolvedValue(aPage());
  sdk.readRecords.mockResolvedValue({records: []});

  await healthStore.queryChanges(null);

  expect(sdk.getChanges.mock.invocationCallOrder[0]).toBeLessThan(
    sdk.readRecords.mock.invocationCallOrder[0],
  );
});

test.each([
  ['is still there', [RECORD], {samples: [{id: 'A'}], deletedIds: []}],
  ['has gone', [], {samples: [], deletedIds: ['A']}],
])(
  'a record that was both written and deleted is found to be one that %s',
  async (_, records, changes) => {
    sdk.getChanges.mockResolvedValue(
      aPage({
        upsertionChanges: [{record: RECORD}],
        deletionChanges: [{recordId: 'A'}],
      }),
    );
    sdk.readRecords.mockResolvedValue({records});

    expect(await healthStore.queryChanges('token')).toMatchObject(changes);
  },
);
