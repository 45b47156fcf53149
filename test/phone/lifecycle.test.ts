import {lifecycle} from '../../src/phone/lifecycle';
import {controlAppState} from './support/appState';

const phasesThrough = (initial, ...states) => {
  const moveTo = controlAppState(initial);
  const phases = [];
  lifecycle.onChange(phase => phases.push(phase));
  moveTo(...states);
  return phases;
};

test('leaving and coming back are one move each', () => {
  expect(
    phasesThrough('active', 'inactive', 'background', 'inactive', 'active'),
  ).toEqual(['background', 'foreground']);
});

test('a Face ID prompt is no move', () => {
  expect(phasesThrough('active', 'inactive', 'active')).toEqual([]);
});

test('a phase is never reported twice in a row', () => {
  expect(
    phasesThrough('active', 'background', 'inactive', 'background'),
  ).toEqual(['background']);
});

test('an app that starts in the background reports coming forward', () => {
  expect(phasesThrough('background', 'active')).toEqual(['foreground']);
});

test('a stopped listener hears nothing', () => {
  const moveTo = controlAppState();
  const listener = jest.fn();

  lifecycle.onChange(listener)();
  moveTo('background');

  expect(listener).not.toHaveBeenCalled();
});
