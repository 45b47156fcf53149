import {act, renderHook} from '@testing-library/react-native';
import {useViewport} from '../../../src/components/chart/useViewport';

const EXTENT = {from: 100, to: 400};
const TEN_DAYS = {length: 10, to: 210};

const dragged = share => {
  const onChangeView = jest.fn();
  const {result} = renderHook(() =>
    useViewport(EXTENT, TEN_DAYS, onChangeView),
  );
  act(() => result.current.shift(share));
  return {viewport: result.current, onChangeView};
};

test('a drag slides between days, while the figures keep to whole ones', () => {
  const {viewport} = dragged(-0.125);

  expect(viewport.drawnSpan).toEqual({from: 198.75, to: 208.75});
  expect(viewport.span).toEqual({from: 199, to: 209});
});

test('a drag under way redraws nothing but the chart', () => {
  expect(dragged(-0.125).onChangeView).not.toHaveBeenCalled();
});

test('the end of a drag is reported in whole days', () => {
  const {viewport, onChangeView} = dragged(-0.125);

  act(viewport.settle);

  expect(onChangeView).toHaveBeenCalledWith({length: 10, to: 209});
});
