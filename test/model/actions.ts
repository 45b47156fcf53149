import {DAY_MS, momentAt} from '../../src/rules/time/days';
import {importWeighIns} from '../../src/tasks/importWeighIns';
import {
  deleteWeighIn,
  editWeighIn,
  logWeighIn,
  replaceWeighIn,
} from '../../src/tasks/weighIns';
import {UTC} from '../support/builders';

// Each action does what a user could, and notes in `world.expected` whatever
// the app acknowledged. `pick` is a random whole number.

export const oneOf = (rows, pick) => rows[pick % rows.length];

/** Every weight is used once, so that it names its record. */
const nextKg = world => (world.lastKg += 0.25);

const detailsOf = (world, pick) => ({
  ...momentAt(world.phone.clock.now() - pick * DAY_MS, UTC),
  weightKg: nextKg(world),
  note: '',
});

export const acknowledge = (world, name, {adds, removes}) => {
  world.expected[name] = world.expected[name]
    .filter(value => value !== removes)
    .concat(adds ?? []);
};

/** Runs a task that offers Undo. */
export const attempt = (world, task, name, {adds, removes}) => {
  const {isSaved, undo} = world.store.dispatch(task);
  if (isSaved) {
    acknowledge(world, name, {adds, removes});
    world.undo = {task: undo, name, change: {adds: removes, removes: adds}};
  }
};

const changeWeight = task => (world, pick) => {
  const old = oneOf(world.store.getState().weighIns, pick);
  if (old) {
    const details = detailsOf(world, pick);
    attempt(world, task(old, details), 'weighIns', {
      adds: details.weightKg,
      removes: old.weightKg,
    });
  }
};

export const USER_ACTIONS = {
  logWeight: (world, pick) => {
    const details = detailsOf(world, pick);
    attempt(world, logWeighIn(details), 'weighIns', {adds: details.weightKg});
  },
  editWeight: changeWeight(editWeighIn),
  replaceWeight: changeWeight(replaceWeighIn),
  importWeight: (world, pick) => {
    const details = detailsOf(world, pick);
    attempt(world, importWeighIns([details], 'weights.csv'), 'weighIns', {
      adds: details.weightKg,
    });
  },
  deleteWeight: (world, pick) => {
    const old = oneOf(world.store.getState().weighIns, pick);
    if (old) {
      attempt(world, deleteWeighIn(old), 'weighIns', {removes: old.weightKg});
    }
  },
  undo: world => {
    if (world.undo && world.store.dispatch(world.undo.task)) {
      acknowledge(world, world.undo.name, world.undo.change);
      world.undo = null;
    }
  },
};
