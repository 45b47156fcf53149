import {
  deleteWeighIn,
  editWeighIn,
  replaceWeighIn,
} from '../../src/tasks/weighIns';
import {aWeighIn} from '../support/builders';
import {kgsInHealth, openApp} from '../support/health';
import {aPhone} from '../support/phone';

const elsewhere = aWeighIn({day: -3, weightKg: 79});

describe.each([
  ['a deletion', deleteWeighIn],
  ['an edit', weighIn => editWeighIn(weighIn, elsewhere)],
  ['Replace', weighIn => replaceWeighIn(weighIn, elsewhere)],
])('Undo of %s', (_, change) => {
  const weighIns = [81, 83, 82].map(weightKg => aWeighIn({weightKg}));
  let app;

  beforeEach(async () => {
    app = await openApp(aPhone({weighIns}));
  });

  test.each([0, 1, 2])(
    'puts weigh-in %i of one instant back in its place',
    async index => {
      const {undo} = await app.run(change(weighIns[index]));

      await app.run(undo);

      expect(app.state()).toMatchObject({weighIns, tombstones: []});
    },
  );

  test('fails on a full disk, and can be tried again', async () => {
    const {undo} = await app.run(change(weighIns[1]));
    app.phone.disk.isFull = true;
    expect(await app.run(undo)).toBe(false);

    app.phone.disk.isFull = false;

    expect(await app.run(undo)).toBe(true);
    expect(app.state().weighIns).toEqual(weighIns);
  });
});

describe('with Health connected', () => {
  let app;

  beforeEach(async () => {
    app = await openApp();
  });

  test('after logging 79.6 and Undo, the scale’s 79.6 for that minute arrives', async () => {
    await app.run((await app.log(79.6)).undo);

    app.weigh(79.6);
    await app.sync();

    expect(app.kgs()).toEqual([79.6]);
  });

  test('a typed weight is never dropped as a twin', async () => {
    app.weigh(79.6);
    await app.sync();

    await app.log(79.6);

    expect(app.kgs()).toEqual([79.6, 79.6]);
  });

  test('Replace leaves one weight here and in the store, with its note and no tombstone', async () => {
    await app.log(58.8, {note: 'After a run'});

    await app.run(replaceWeighIn(app.first(), aWeighIn({weightKg: 85.8})));

    expect(app.state()).toMatchObject({
      weighIns: [{weightKg: 85.8, note: 'After a run'}],
      tombstones: [],
    });
    expect(kgsInHealth(app.phone)).toEqual([85.8]);
  });

  test('Replace lets in a reading that was the old weight’s twin', async () => {
    await app.log(85);
    app.weigh(85);
    await app.sync();

    await app.run(
      replaceWeighIn(app.first(), aWeighIn({hour: 7.1, weightKg: 85.8})),
    );

    expect(app.kgs()).toEqual([85, 85.8]);
  });

  test('an edit keeps the entry time', async () => {
    await app.log(80);
    const {enteredAt} = app.first();
    app.phone.clock.advance(5000);

    await app.run(editWeighIn(app.first(), elsewhere));

    expect(app.first()).toMatchObject({weightKg: 79, enteredAt});
  });
});
