import {selectScaleQuestion} from '../../../src/store/slices/heldWeighIns';
import {answerIsThisYou} from '../../../src/tasks/health/answers';
import {syncAllHealth} from '../../../src/tasks/health/sync';
import {openApp} from '../../support/health';

let app;

const question = () => selectScaleQuestion(app.state());

const answer = (weightKg, isMe) => {
  const {weighIns, heldWeighIns} = app.state();
  const weighIn = [...weighIns, ...heldWeighIns].find(
    row => row.weightKg === weightKg,
  );
  return app.run(answerIsThisYou({weighIn, isMe}));
};

const arrive = (kg, day, hour) => {
  app.weigh(kg, day, hour);
  return app.sync();
};

beforeEach(async () => {
  app = await openApp();
  for (const [index, kg] of [90, 62, 89.6, 62.4, 30, 89.2].entries()) {
    await arrive(kg, index - 9);
  }
});

test('one question covers similar readings, and names the latest', () => {
  expect(question()).toMatchObject({
    weighIn: {weightKg: 62.4},
    similarCount: 1,
  });
});

test('a third person gets a question of their own', async () => {
  await answer(62.4, false);

  expect(question().weighIn.weightKg).toBe(30);
});

test('"Not me" covers later readings too, and outlives a full read', async () => {
  await answer(62.4, false);
  await answer(30, false);

  await arrive(61.8, 0);
  await app.run(syncAllHealth());

  expect(question()).toBeNull();
  expect(app.heldKgs()).toEqual([62, 62.4, 30, 61.8]);
});

test('"It’s me" covers later readings too', async () => {
  await answer(62.4, true);

  await arrive(61.8, 0);

  expect(app.heldKgs()).toEqual([30]);
});

test('"Not me" can be reversed', async () => {
  await answer(62.4, false);

  await answer(62, true);

  expect(app.kgs()).toEqual([90, 62, 89.6, 62.4, 89.2]);
});

test('"It’s me" can be reversed', async () => {
  await answer(62.4, true);

  await answer(62, false);

  expect(app.kgs()).toEqual([90, 89.6, 89.2]);
});

test('"Not me" on a reading like the user’s own covers it alone', async () => {
  await answer(89.6, false);

  await arrive(89.5, 0);

  expect(app.kgs()).toEqual([90, 89.2, 89.5]);
});

test.each([true, false])(
  'Undo of an answer of %s puts everything back',
  async isMe => {
    const {weighIns, heldWeighIns} = app.state();

    await app.run((await answer(62, isMe)).undo);

    expect(app.state()).toMatchObject({weighIns, heldWeighIns});
  },
);
