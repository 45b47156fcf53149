import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {Milestone} from '../rules/goals/milestones';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectIsAppLocked} from '../store/slices/locks';
import {problemShown} from '../store/slices/session';
import {announce} from './announce';
import {useRequiredContext} from './useRequiredContext';

export type Toast = {
  title: string;
  lines?: string[];
  isProblem?: boolean;
  /** Those of a goal that has just earned one. */
  milestones?: Milestone[];
  /** Tells whether it worked. If not, it stays on offer. */
  onUndo?: () => boolean;
};

type ShowToast = Dispatch<SetStateAction<Toast | null>>;

export const UNDO_FAILED = 'Could not undo';

const SHOWN_MS = 8000;
const SHOWN_WITH_SCREEN_READER_MS = 15_000;

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

/** A problem waits out the app lock, or its toast would come and go behind it. */
const useProblemToasts = (showToast: ShowToast): void => {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(state =>
    selectIsAppLocked(state) ? null : state.session.problem,
  );
  useEffect(() => {
    if (problem) {
      const reason = {lines: [problem.message], isProblem: true};
      showToast(shown =>
        shown?.title === UNDO_FAILED
          ? {...shown, ...reason}
          : {title: problem.title, ...reason},
      );
      dispatch(problemShown());
    }
  }, [dispatch, problem, showToast]);
};

export const ToastProvider = ({children}: PropsWithChildren) => {
  const [toast, showToast] = useState<Toast | null>(null);
  useProblemToasts(showToast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const {title, lines = []} = toast;
    announce([title, ...lines].join('. '));
    const timer = AccessibilityInfo.isScreenReaderEnabled().then(isOn =>
      setTimeout(
        () => showToast(null),
        isOn ? SHOWN_WITH_SCREEN_READER_MS : SHOWN_MS,
      ),
    );
    return () => {
      timer.then(clearTimeout);
    };
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
};

export const useToast = (): Toast | null => useContext(ToastContext);

export const useShowToast = (): ShowToast =>
  useRequiredContext(ShowToastContext);
