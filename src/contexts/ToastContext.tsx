import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useAppSelector} from '../store/hooks';
import {announce} from './announce';
import {useRequiredContext} from './useRequiredContext';

export type Toast = {
  title: string;
  lines?: string[];
  isProblem?: boolean;
  onUndo?: () => void;
};

type ShowToast = (toast: Toast | null) => void;

const SHOWN_MS = 8000;
const SHOWN_WITH_SCREEN_READER_MS = 15_000;

const SAVE_FAILED: Toast = {
  title: 'Could not save',
  lines: ['Nothing was changed. Free up some storage and try again.'],
  isProblem: true,
};

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export const ToastProvider = ({children}: PropsWithChildren) => {
  const [toast, showToast] = useState<Toast | null>(null);
  const failedSaves = useAppSelector(state => state.session.failedSaves);

  useEffect(() => {
    if (failedSaves > 0) {
      showToast({...SAVE_FAILED});
    }
  }, [failedSaves]);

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
