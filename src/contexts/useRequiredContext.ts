import {useContext, type Context} from 'react';

/** Reads a context that has no sensible default. */
export const useRequiredContext = <Value>(
  context: Context<Value | null>,
): Value => {
  const value = useContext(context);
  if (value === null) {
    throw new Error('A context was read outside its provider');
  }
  return value;
};
