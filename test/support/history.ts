import {screen} from '@testing-library/react-native';
import {launch, openTab} from './app';
import {aPhone} from './phone';

export const showHistory = async (day, weighIns, goals = []) => {
  const phone = await launch(aPhone({day, weighIns, goals}));
  await openTab('History');
  return phone;
};

export const chart = () => screen.getByLabelText(/^Weight chart/);
