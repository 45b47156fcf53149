import {AppState, type AppStateStatus} from 'react-native';
import type {Lifecycle, Phase} from '../device/Lifecycle';

/** iOS's `inactive`, as under Face ID or the app switcher, is neither. */
const PHASES: Partial<Record<AppStateStatus, Phase>> = {
  active: 'foreground',
  background: 'background',
};

export const lifecycle: Lifecycle = {
  onChange: listener => {
    let last: Phase =
      AppState.currentState === 'background' ? 'background' : 'foreground';
    const subscription = AppState.addEventListener('change', state => {
      const phase = PHASES[state];
      if (phase && phase !== last) {
        last = phase;
        listener(phase);
      }
    });
    return () => subscription.remove();
  },
};
