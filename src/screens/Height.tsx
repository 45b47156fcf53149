import {useState} from 'react';
import Footnote from '../components/Footnote';
import Button from '../components/forms/Button';
import Field from '../components/forms/Field';
import MeasureInput from '../components/forms/MeasureInput';
import type {Option} from '../components/forms/Pill';
import SegmentedSwitch from '../components/forms/SegmentedSwitch';
import Page from '../components/layout/Page';
import ScrollBody from '../components/layout/ScrollBody';
import SheetHeader from '../components/layout/SheetHeader';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useDiscardGuard} from '../hooks/useDiscardGuard';
import {useNotation} from '../hooks/useNotation';
import type {ScreenProps} from '../routes';
import {
  HEIGHT_RULES,
  heightEntryOf,
  heightUnitFor,
  parseHeight,
  type HeightUnit,
} from '../rules/body/height';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {saveSettings} from '../tasks/save';

const UNIT_OPTIONS: Option<HeightUnit>[] = [
  {value: 'cm', label: 'cm'},
  {value: 'ft', label: 'Feet and inches'},
];

const Height = ({navigation}: ScreenProps<'Height'>) => {
  const dispatch = useAppDispatch();
  const notation = useNotation();
  const storedCm = useAppSelector(state => state.settings.heightCm);
  const [entry, setEntry] = useState(
    heightEntryOf(storedCm, heightUnitFor(notation), notation.decimalMark),
  );
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const stored = heightEntryOf(storedCm, entry.unit, notation.decimalMark);
  const guard = useDiscardGuard(
    entry.main !== stored.main || entry.inches !== stored.inches,
  );
  const typedCm = parseHeight(entry);
  const problem =
    hasTriedToSave && typedCm === null ? HEIGHT_RULES[entry.unit] : null;
  useAnnouncement(problem);

  const saveHeight = (heightCm: number | null): void => {
    if (!guard.isSaved() && dispatch(saveSettings({heightCm}))) {
      guard.markSaved();
      navigation.goBack();
    }
  };

  return (
    <Page
      header={<SheetHeader title="Height" onClose={navigation.goBack} />}
      footer={
        <Button
          label="Save"
          onPress={() =>
            typedCm === null ? setHasTriedToSave(true) : saveHeight(typedCm)
          }
        />
      }>
      <ScrollBody>
        <SegmentedSwitch
          label="Unit"
          options={UNIT_OPTIONS}
          chosen={entry.unit}
          onChoose={unit =>
            setEntry(heightEntryOf(typedCm, unit, notation.decimalMark))
          }
        />
        <Field label="Height" problem={problem}>
          <MeasureInput
            label={entry.unit === 'cm' ? 'Height, centimetres' : 'Height, feet'}
            unit={entry.unit}
            isOneOfTwo={entry.unit === 'ft'}
            value={entry.main}
            onChangeText={main => setEntry({...entry, main, exactCm: null})}
          />
          {entry.unit === 'ft' && (
            <MeasureInput
              label="Height, inches"
              unit="in"
              isOneOfTwo
              value={entry.inches}
              onChangeText={inches =>
                setEntry({...entry, inches, exactCm: null})
              }
            />
          )}
        </Field>
        <Footnote>
          Your height is optional. It adds your BMI to History, and waist to
          height to Measurements.
        </Footnote>
        {storedCm !== null && (
          <Button
            look="link"
            label="Remove height"
            onPress={() => saveHeight(null)}
          />
        )}
      </ScrollBody>
    </Page>
  );
};

export default Height;
