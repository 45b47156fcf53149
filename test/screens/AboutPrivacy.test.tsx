import {version} from '../../package.json';
import {launch, openTab, shown, tap} from '../support/app';

test('it gives the version in package.json', async () => {
  await launch();
  await openTab('Settings');

  await tap('About privacy');

  expect(shown(`Weighstone ${version}`)).toBe(true);
});
