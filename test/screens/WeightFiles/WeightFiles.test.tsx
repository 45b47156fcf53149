import {fireEvent, screen, within} from '@testing-library/react-native';
import {
  button,
  choose,
  happen,
  openTab,
  pressKeys,
  screenReaderAction,
  tap,
  weighInRows,
} from '../../support/app';
import {aWeighIn} from '../../support/builders';
import {aConnectedPhone, kgsInHealth} from '../../support/health';
import {aPhone, storedOn} from '../../support/phone';
import {preview, showWeightFiles} from '../../support/weightFiles';

const TWO_DAYS = 'Date,Weight (kg)\n2026-03-14,82.4\n2026-03-17,81.6\n';

const storedWeighIns = async phone => (await storedOn(phone)).weighIns;

test('the preview gives the count, the dates and the first row', async () => {
  await preview(TWO_DAYS);

  expect(await screen.findByText('2 new weigh-ins')).toBeVisible();
  expect(screen.getByText('14 Mar 2026 to 17 Mar 2026.')).toBeOnTheScreen();
  expect(weighInRows()[0]).toHaveTextContent('Sat 14 Mar 202682.4 kg');
});

test('imported rows get the source "import"', async () => {
  const phone = await preview(TWO_DAYS);

  await tap('Import 2 weigh-ins');

  expect(await storedWeighIns(phone)).toMatchObject([
    {source: 'import'},
    {source: 'import'},
  ]);
});

test('imported rows are never sent to Health', async () => {
  const phone = await preview(TWO_DAYS, aConnectedPhone());

  await tap('Import 2 weigh-ins');

  expect(kgsInHealth(phone)).toEqual([]);
});

test('Undo removes the import and nothing else', async () => {
  const own = aWeighIn();
  const phone = await preview(TWO_DAYS, aPhone({weighIns: [own]}));
  await tap('Import 2 weigh-ins');

  await tap('Undo');

  expect(await storedWeighIns(phone)).toEqual([own]);
});

test('a file with no unit waits for the answer', async () => {
  await preview('Date,Weight\n2026-03-14,181.7\n');
  expect(button('Import')).toBeDisabled();

  await choose(/lb/);

  expect(await screen.findByText('82.4 kg')).toBeVisible();
});

test('another column can be picked for the weight', async () => {
  await preview('Date,Weight (kg),Evening (kg)\n2026-03-14,82.4,83.3\n');

  await tap('Pick other columns');
  fireEvent.press(
    within(screen.getByLabelText('Column for the weight')).getByText(
      'Evening (kg)',
    ),
  );

  expect(await screen.findByText('83.3 kg')).toBeVisible();
});

test('a row that can’t be used is listed with its line and reason', async () => {
  await preview(`${TWO_DAYS}2030-01-01,80\n`);

  expect(await screen.findByText('Line 4')).toBeVisible();
  expect(screen.getByText('2030-01-01 is in the future.')).toBeOnTheScreen();
});

test('a file over 5 MB is refused', async () => {
  await preview(TWO_DAYS, aPhone(), 6_000_000);

  expect(screen.getByText(/over 5 MB/)).toBeOnTheScreen();
});

test('an export imports back as nothing new', async () => {
  await showWeightFiles(aPhone({weighIns: [aWeighIn({note: '=café'})]}));
  await tap('Save to a file');

  await tap(/Import a CSV file/);

  expect(
    await screen.findByText('Leaving out 1 weigh-in that you already have.'),
  ).toBeVisible();
});

test.each([
  ['plain', '{"formatVersion":5,"exportedAt":0}'],
  ['password-protected', 'age-encryption.org/v1\n-> scrypt'],
])('a %s backup of any size is named as one', async (_, bytes) => {
  await preview(bytes, aPhone(), 300_000_000);

  expect(screen.getByText('This is a Weighstone backup')).toBeOnTheScreen();
});

test('a backup leads on to Restore', async () => {
  const phone = await preview('{"formatVersion":5}');
  phone.documents.choose = async () => undefined;

  await tap('Restore');

  expect(screen.getByRole('heading', {name: /Restore/})).toBeOnTheScreen();
});

test('the last import can be taken back after a restart, with no file picked', async () => {
  const own = aWeighIn();
  const phone = await preview(TWO_DAYS, aPhone({weighIns: [own]}));
  await tap('Import 2 weigh-ins');
  screen.unmount();
  await showWeightFiles(phone);

  await tap(/Take back the last import/);
  await tap('Remove 2 weigh-ins');

  expect(await storedWeighIns(phone)).toEqual([own]);
});

test('taking back an import makes the open file’s rows new again', async () => {
  await preview(TWO_DAYS);
  await tap('Import 2 weigh-ins');
  await tap(/Import a CSV file/);

  await tap(/Take back the last import/);
  await tap('Remove 2 weigh-ins');

  expect(await screen.findByText('2 new weigh-ins')).toBeVisible();
});

test('rows that were deleted or corrected here don’t come in again', async () => {
  await preview(TWO_DAYS);
  await tap('Import 2 weigh-ins');
  await tap('Back');
  await openTab('History');
  await screenReaderAction(weighInRows()[0], 'delete');
  await happen(() => fireEvent.press(weighInRows()[0]));
  await pressKeys('83');
  await tap('Save');

  await openTab('Settings');
  await tap('Import or export weights');
  await tap(/Import a CSV file/);

  expect(
    await screen.findByText(
      'Leaving out 2 weigh-ins that you corrected or deleted.',
    ),
  ).toBeVisible();
});

test('twin rows in one file come in once', async () => {
  await preview(`${TWO_DAYS}2026-03-17,81.6\n`);

  expect(await screen.findByText('2 new weigh-ins')).toBeVisible();
  expect(
    screen.getByText('Leaving out 1 weigh-in that the file repeats.'),
  ).toBeOnTheScreen();
});
