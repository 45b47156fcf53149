import type {UnknownAction} from '@reduxjs/toolkit';
import {
  afterAnswer,
  coveredByAnswer,
  type ScaleAnswer,
} from '../../rules/health/answers';
import type {Screened} from '../../rules/health/screening';
import {idsOf} from '../../rules/lists';
import type {Task} from '../../store/createAppStore';
import {
  healthSyncChanged,
  recoverableChanged,
  selectRecoverable,
} from '../../store/slices/healthRecords';
import {weighInsHeld} from '../../store/slices/heldWeighIns';
import {weighInsAdded, weighInsDeleted} from '../../store/slices/weighIns';
import {save, type Undoable} from '../save';

/** Moves weigh-ins to these collections, from whichever they are in. */
const moveTo = ({weighIns, heldWeighIns}: Screened): UnknownAction[] => [
  weighInsDeleted(idsOf(weighIns.concat(heldWeighIns))),
  weighInsAdded(weighIns),
  weighInsHeld(heldWeighIns),
];

/** Answers "Is this you?", or reverses an answer, for each weigh-in and those like it. */
export const answerIsThisYou =
  (...answers: ScaleAnswer[]): Undoable =>
  (dispatch, getState, {device: {clock}}) => {
    const before = answers.map(({weighIn}) =>
      coveredByAnswer(weighIn, getState()),
    );
    const after = answers.map(({isMe}, index) =>
      afterAnswer(before[index], isMe, clock.now()),
    );
    return {
      isSaved: dispatch(save(...after.flatMap(moveTo))),
      undo: save(...before.flatMap(moveTo)),
    };
  };

/** Brings back the weights that this app once wrote to the health store. */
export const acceptRecovery = (): Undoable => (dispatch, getState) => {
  const weighIns = selectRecoverable(getState());
  return {
    isSaved: dispatch(save(weighInsAdded(weighIns), recoverableChanged([]))),
    undo: save(weighInsDeleted(idsOf(weighIns)), recoverableChanged(weighIns)),
  };
};

/** The offer is made again only on the next Connect or restore. */
export const declineRecovery = (): Task<boolean> =>
  save(recoverableChanged([]), healthSyncChanged({isRecoveryDeclined: true}));
