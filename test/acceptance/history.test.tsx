import {screen} from '@testing-library/react-native';
import {launch, openTab} from '../support/app';
import {weighInsOf} from '../support/builders';
import {aPhone} from '../support/phone';

test('12. Weigh-ins of 80, 82 and 78 kg show high 82, low 78, average 80', async () => {
  await launch(aPhone({day: 3, weighIns: weighInsOf({1: 80, 2: 82, 3: 78})}));

  await openTab('History');

  expect(screen.root).toHaveTextContent(/High82.0 kgLow78.0 kgAverage80.0 kg/);
});
