import {screen} from '@testing-library/react-native';
import {choose, screenReaderAction, tap, weighInRows} from '../../support/app';
import {aWeighIn, weighInsOf} from '../../support/builders';
import {chart, showHistory} from '../../support/history';

const periodRows = () => screen.getAllByTestId('period');

describe('the list', () => {
  test('is grouped by month, newest first', async () => {
    await showHistory(30, weighInsOf({'-10': 90, 0: 89, 1: 89, 30: 88}));

    const headings = screen
      .getAllByRole('heading')
      .map(({props}) => props.children);
    expect(headings).toEqual([
      'History',
      'February',
      'January',
      'December 2026',
    ]);
  });

  test('gives each weigh-in’s change, source and note', async () => {
    await showHistory(1, [
      aWeighIn({weightKg: 85.1}),
      aWeighIn({day: 1, weightKg: 84.8, source: 'health', note: 'Ran'}),
    ]);

    expect(weighInRows()[0]).toHaveTextContent(
      'Today, 07:000.3 kg down · From Health84.8 kgRan',
    );
  });

  test('draws only the first rows of ten years', async () => {
    await showHistory(
      3650,
      Array.from({length: 3650}, (_, day) => aWeighIn({day})),
    );

    expect(weighInRows().length).toBeLessThan(20);
  });

  test('shows no time for a weigh-in that has none', async () => {
    await showHistory(1, [aWeighIn({hour: 0, source: 'import'})]);

    expect(weighInRows()[0]).toHaveTextContent('Mon 4 JanImported85.0 kg');
  });
});

describe('under a chart of one month, the list', () => {
  beforeEach(async () => {
    await showHistory(200, weighInsOf({0: 90, 160: 86, 200: 82}));
    await choose('1M, one month');
  });

  test('follows the chart to an earlier month', async () => {
    await screenReaderAction(chart(), 'earlier');

    expect(weighInRows()).toHaveLength(1);
    expect(weighInRows()[0]).toHaveTextContent(/86.0 kg/);
  });

  test('says when those days are empty', async () => {
    await screenReaderAction(chart(), 'earlier');
    await screenReaderAction(chart(), 'earlier');

    expect(screen.getByText('No weigh-ins on these days.')).toBeOnTheScreen();
  });

  test('leads back across a gap to the first weigh-in', async () => {
    await tap('Show earlier');
    await tap('Show earlier');

    expect(weighInRows()[0]).toHaveTextContent(/90.0 kg/);
    expect(screen.queryByText('Show earlier')).not.toBeOnTheScreen();
  });
});

describe('averages', () => {
  beforeEach(() =>
    showHistory(30, weighInsOf({0: 90, 1: 89, 7: 88.6, 30: 87})),
  );

  test('Weeks gives each week’s average and change', async () => {
    await choose('Weeks');

    expect(periodRows()[1]).toHaveTextContent(
      '11 to 17 Jan0.9 kg down · 1 day88.6 kgaverage',
    );
  });

  test('Months gives each month’s average and change', async () => {
    await choose('Months');

    expect(periodRows()[0]).toHaveTextContent(
      'February2.2 kg down · 1 day87.0 kgaverage',
    );
  });

  test('a tapped week opens its days in the chart and the list', async () => {
    await choose('Weeks');

    await tap(/^4 to 10 Jan/);

    expect(screen.getByText('4 Jan 2027 to 10 Jan 2027')).toBeOnTheScreen();
    expect(weighInRows()).toHaveLength(2);
  });
});

describe('a weigh-in dated after today', () => {
  test('leads the list with a mark', async () => {
    await showHistory(1, weighInsOf({0: 85, 900: 84}));

    expect(weighInRows()[0]).toHaveTextContent(/2029.*Future84.0 kg/);
  });

  test('can be opened when it is the only one', async () => {
    await showHistory(1, weighInsOf({900: 84}));

    await tap(/2029/);

    expect(screen.getByText('Edit weigh-in')).toBeOnTheScreen();
  });
});
