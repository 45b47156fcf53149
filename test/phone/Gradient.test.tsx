import {render} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import Gradient from '../../src/phone/Gradient';

jest.mock('react-native-linear-gradient', () => 'LinearGradient');

test('the gradient is empty, and fills its parent from corner to corner', () => {
  const view = render(<Gradient from="white" to="cyan" />).toJSON();

  expect(view).toMatchObject({
    children: null,
    props: {
      colors: ['white', 'cyan'],
      start: {x: 0, y: 0},
      end: {x: 1, y: 1},
      style: StyleSheet.absoluteFill,
    },
  });
});
