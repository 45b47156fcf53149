import {screen} from '@testing-library/react-native';
import {NO_DATE} from '../../../src/rules/photos/photoDates';
import {button, launch, openTab, tap} from '../../support/app';
import {aPhoto, weighInsOf} from '../../support/builders';
import {aMeasurementSet} from '../../support/measurements';
import {aPhone} from '../../support/phone';

const side = name => screen.getByLabelText(name);

const compare = async (records = {}, earlier = /4 Jan/) => {
  await launch(
    aPhone({
      day: 35,
      photos: [aPhoto({day: 35}), aPhoto(), aPhoto({day: 14})],
      weighIns: weighInsOf({0: 90, 14: 88, 35: 84.8}),
      ...records,
    }),
  );
  await openTab('Photos');
  await tap('Compare');
  await tap(/8 Feb/, 'checkbox');
  await tap(earlier, 'checkbox');
};

test('picking two opens them with the earlier first, and what changed', async () => {
  await compare();

  expect(side('Before')).toHaveTextContent(/4 Jan 2027.90.0 kg/);
  expect(side('After')).toHaveTextContent(/8 Feb 2027.84.8 kg/);
  expect(screen.root).toHaveTextContent(/5.2 kglost.35 daysapart/);
});

test('stepping one side changes its photo and the figures, and leaves the other', async () => {
  await compare();

  await tap('Before: later photo');

  expect(side('Before')).toHaveTextContent(/18 Jan 2027/);
  expect(side('After')).toHaveTextContent(/8 Feb 2027/);
  expect(screen.root).toHaveTextContent(/3.2 kglost.21 daysapart/);
});

test('neither side can step past the other, or past the end', async () => {
  await compare();

  await tap('After: earlier photo');

  expect(button('After: earlier photo')).toBeDisabled();
  expect(button('Before: later photo')).toBeDisabled();
  expect(button('Before: earlier photo')).toBeDisabled();
  expect(button('After: later photo')).toBeEnabled();
});

test('the change in waist is approximate if either side’s is', async () => {
  await compare({
    measurements: [
      aMeasurementSet({day: 0, waistCm: 99}),
      aMeasurementSet({day: 30, waistCm: 94}),
    ],
  });

  expect(screen.getByText('Waist 99.0 cm')).toBeOnTheScreen();
  expect(screen.getByText('Waist ≈ 94.0 cm')).toBeOnTheScreen();
  expect(screen.root).toHaveTextContent(/≈ 5.0 cmoff the waist/);
});

test('a waist near only one of the photos gives no change', async () => {
  await compare({measurements: [aMeasurementSet({day: 0})]});

  expect(screen.getByText('not measured')).toBeOnTheScreen();
});

test('someone who never measures their waist sees nothing about it', async () => {
  await compare({
    measurements: [aMeasurementSet({waistCm: null, hipsCm: 104})],
  });

  expect(screen.queryByText(/waist|measured/i)).toBeNull();
});

test('a photo with no date gives no change in weight or days', async () => {
  await compare({photos: [aPhoto({day: 35}), aPhoto(NO_DATE)]}, /No date/);

  expect(screen.root).toHaveTextContent(/—not weighed.—no date/);
});
