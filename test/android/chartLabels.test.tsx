import {render} from '@testing-library/react-native';
import Axes from '../../src/components/chart/Axes';
import {plotOf} from '../../src/rules/chart/plot';
import {KG, START} from '../support/builders';

test('chart labels name no font, which Android would load on every frame', () => {
  const plot = plotOf(
    {width: 300, height: 200},
    {from: START, to: START + 30},
    [80, 90],
    KG,
  );

  const drawn = JSON.stringify(render(<Axes plot={plot} />).toJSON());

  expect(drawn).toContain('fontSize');
  expect(drawn).not.toContain('fontFamily');
});
