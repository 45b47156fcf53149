import {momentNow} from '../../src/device/Clock';
import {canTakeBreak, endBreak, takeBreak} from '../../src/rules/goals/breaks';
import {changeFromToday} from '../../src/rules/goals/planChanges';
import {dayOf} from '../../src/rules/time/days';
import {
  createGoal,
  deleteGoal,
  setArchived,
  updateGoal,
} from '../../src/tasks/goals';
import {createKeptWeight} from '../../src/tasks/keptWeights';
import {saveMeasurements} from '../../src/tasks/measurements';
import {aGoal} from '../support/builders';
import {aKeptWeight} from '../support/keeping';
import {aMeasurementSet} from '../support/measurements';
import {acknowledge, attempt, oneOf} from './actions';

// Actions on goals, kept weights and measurements, in the manner of actions.ts.

/** A goal's id and end together, so that a lost change of plan shows. */
export const planValue = ({id, targetDate, archived}) =>
  `${id} ${targetDate} ${archived}`;

const changeGoal = change => (world, pick) => {
  const goal = oneOf(world.store.getState().goals, pick);
  const changed = goal && change(goal, momentNow(world.phone.clock), pick);
  if (changed && world.store.dispatch(updateGoal(changed))) {
    acknowledge(world, 'goals', {
      adds: planValue(changed),
      removes: planValue(goal),
    });
  }
};

export const PLAN_ACTIONS = {
  createGoal: (world, pick) => {
    const goal = aGoal({day: -pick, weighInDay: pick % 7});
    if (world.store.dispatch(createGoal(goal.id, goal))) {
      acknowledge(world, 'goals', {adds: planValue(goal)});
    }
  },
  deleteGoal: (world, pick) => {
    const goal = oneOf(world.store.getState().goals, pick);
    if (goal) {
      attempt(world, deleteGoal(goal), 'goals', {removes: planValue(goal)});
    }
  },
  archiveGoal: (world, pick) => {
    const goal = oneOf(world.store.getState().goals, pick);
    if (goal && world.store.dispatch(setArchived(goal, !goal.archived))) {
      acknowledge(world, 'goals', {
        adds: planValue({...goal, archived: !goal.archived}),
        removes: planValue(goal),
      });
    }
  },
  replan: changeGoal((goal, now, pick) =>
    changeFromToday(goal, {targetDate: dayOf(now) + pick}, now),
  ),
  takeOrEndBreak: changeGoal((goal, now, pick) =>
    canTakeBreak(goal, dayOf(now))
      ? takeBreak(goal, dayOf(now) + 1 + pick, now)
      : endBreak(goal, dayOf(now)),
  ),
  keepWeight: world => {
    const id = world.phone.random.uuid();
    if (world.store.dispatch(createKeptWeight(id, aKeptWeight()))) {
      acknowledge(world, 'keptWeights', {adds: id});
    }
  },
  measure: (world, pick) => {
    const set = aMeasurementSet({day: -pick, id: world.phone.random.uuid()});
    attempt(world, saveMeasurements(set), 'measurements', {adds: set.id});
  },
};
