import {AppState} from 'react-native';

/** Takes over AppState, and gives a function that moves it through some states. */
export const controlAppState = (initial = 'active') => {
  const listeners = new Set();
  AppState.currentState = initial;
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return (...states) =>
    states.forEach(state => {
      AppState.currentState = state;
      listeners.forEach(listener => listener(state));
    });
};
