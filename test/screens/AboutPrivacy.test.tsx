import {screen} from '@testing-library/react-native';
import {version} from '../../package.json';
import {launch, openTab, tap} from '../support/app';

test('it gives the version in package.json', async () => {
  await launch();
  await openTab('Settings');

  await tap('About privacy');

  expect(screen.getByText(`Weighstone ${version}`)).toBeOnTheScreen();
});
