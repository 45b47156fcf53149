import {lossSentences} from '../../../src/rules/backup/losses';
import {
  aGoal,
  aMoment,
  aPhoto,
  aWeighIn,
  someRecords,
} from '../../support/builders';

const records = someRecords({
  goals: [aGoal()],
  weighIns: [aWeighIn()],
  photos: [aPhoto()],
});
const backup = {records, exportedAt: aMoment(0, 12).takenAt};

const changed = (name, fields) => ({
  ...records,
  [name]: [{...records[name][0], ...fields}],
});

test('a phone that holds the same loses nothing', () => {
  expect(lossSentences(backup, JSON.parse(JSON.stringify(records)))).toEqual(
    [],
  );
});

test.each([
  ['weighIns', {weightKg: 84}, '1 weigh-in'],
  ['weighIns', {note: 'After a run'}, '1 weigh-in'],
  ['goals', {name: 'Summer'}, '1 goal'],
  ['photos', aMoment(-3), '1 photo'],
])('an edit to %s of %j is named', (name, fields, what) => {
  expect(lossSentences(backup, changed(name, fields))).toEqual([
    `Your edits to ${what} will be lost.`,
  ]);
});

test.each([
  ['weighIns', {writtenToHealth: true, healthSampleId: 'sample', enteredAt: 1}],
  ['photos', {filePath: 'other.jpg', weighInId: 'other'}],
  ['goals', {updatedAt: 1, nearbyDaysOffered: true}],
])('bookkeeping in %s is no edit', (name, fields) => {
  expect(lossSentences(backup, changed(name, fields))).toEqual([]);
});

test('a height that was set since is named', () => {
  const phone = {...records, settings: {...records.settings, heightCm: 170}};

  expect(lossSentences(backup, phone)).toEqual([
    'Your edits to your height will be lost.',
  ]);
});

test('missing entries and edits are named together', () => {
  const phone = {
    ...changed('goals', {name: 'Summer'}),
    weighIns: [aWeighIn({day: -1}), ...records.weighIns, aWeighIn({day: 1})],
    photos: [aPhoto()],
  };

  expect(lossSentences(backup, phone)).toEqual([
    'You will lose 1 weigh-in newer than this backup, and 1 older weigh-in and 1 photo not in this backup.',
    'Your edits to 1 goal will be lost.',
  ]);
});
