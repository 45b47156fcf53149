import {launch, openTab, tap} from './app';
import {aPhone} from './phone';

export const showWeightFiles = async phone => {
  await launch(phone);
  await openTab('Settings');
  await tap('Import or export weights');
};

/** Opens the import screen on a file. */
export const preview = async (bytes, phone = aPhone(), size) => {
  phone.documents.kept.push({name: 'weights.csv', bytes, size});
  await showWeightFiles(phone);
  await tap(/Import a CSV file/);
  return phone;
};
