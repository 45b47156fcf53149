import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

export type Choice = {
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
};

export type Question = {
  title: string;
  message?: string;
  choices: Choice[];
  cancelLabel?: string;
};

type Ask = (question: Question) => void;

export const DialogContext = createContext<Ask | null>(null);

/** Opens a dialog over the current screen. */
export const useAsk = (): Ask => useRequiredContext(DialogContext);
