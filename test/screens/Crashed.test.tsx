import {render, screen} from '@testing-library/react-native';
import App from '../../src/App';
import {tap} from '../support/app';
import {aGoal} from '../support/builders';
import {aPhone} from '../support/phone';

const BrokenPicker = () => {
  throw new Error('The picker could not be drawn');
};

test('a render error shows a way back to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <App device={{...aPhone({goals: [aGoal()]}), DatePicker: BrokenPicker}} />,
  );
  await tap('Log weight');

  await tap('Back to Home');

  expect(screen.getByText('Spring target')).toBeOnTheScreen();
});
