import {useState} from 'react';
import ProblemText from '../../components/feedback/ProblemText';
import Button from '../../components/forms/Button';
import DateField from '../../components/forms/DateField';
import Field from '../../components/forms/Field';
import MeasureInput from '../../components/forms/MeasureInput';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import SheetHeader from '../../components/layout/SheetHeader';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useNotation} from '../../hooks/useNotation';
import {useUndoable} from '../../hooks/useUndoable';
import type {ScreenProps} from '../../routes';
import {lengthUnit} from '../../rules/body/lengths';
import {hasAnyMeasurement, SITE_NAMES} from '../../rules/body/measurements';
import {BODY_SITES, type MeasurementSet} from '../../rules/records/records';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {saveMeasurements} from '../../tasks/measurements';
import {useMeasurementForm} from './useMeasurementForm';

const MeasurementEditor = ({
  navigation,
  route,
}: ScreenProps<'MeasurementEditor'>) => {
  const run = useUndoable();
  const {unit} = useNotation();
  const today = useAppSelector(selectToday);
  const edited = useAppSelector(state =>
    state.measurements.find(({id}) => id === route.params?.setId),
  );
  const form = useMeasurementForm(edited);
  const guard = useDiscardGuard(form.hasChanges);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);

  const emptyProblem = hasAnyMeasurement(form.set)
    ? null
    : 'Enter at least one measurement';
  const problem =
    form.dateProblem ??
    emptyProblem ??
    BODY_SITES.map(form.problemOf).find(Boolean);
  useAnnouncement(hasTriedToSave ? problem : null);

  const saveAndClose = (set: MeasurementSet, title: string): void => {
    if (!guard.isSaved() && run(saveMeasurements(set), {title})) {
      guard.markSaved();
      navigation.goBack();
    }
  };

  return (
    <Page
      header={
        <SheetHeader
          title={edited ? 'Edit measurements' : 'Add measurements'}
          onClose={navigation.goBack}
        />
      }
      footer={
        <Button
          label="Save"
          onPress={() =>
            problem
              ? setHasTriedToSave(true)
              : saveAndClose(form.set, 'Measurements saved')
          }
        />
      }>
      <ScrollBody>
        {BODY_SITES.map(site => (
          <Field
            key={site}
            label={SITE_NAMES[site]}
            problem={hasTriedToSave ? form.problemOf(site) : null}>
            <MeasureInput
              label={SITE_NAMES[site]}
              unit={lengthUnit(unit).name}
              isOneOfTwo={false}
              value={form.textOf(site)}
              onChangeText={text => form.type(site, text)}
            />
          </Field>
        ))}
        {hasTriedToSave && <ProblemText problem={emptyProblem} />}
        <DateField
          label="Date"
          day={form.set.date}
          latest={today}
          problem={form.dateProblem}
          onChange={form.pickDate}
        />
        {edited && (
          <Button
            look="link"
            icon="trash-outline"
            label="Delete measurements"
            onPress={() =>
              saveAndClose(
                {...edited, waistCm: null, hipsCm: null, chestCm: null},
                'Measurements deleted',
              )
            }
          />
        )}
      </ScrollBody>
    </Page>
  );
};

export default MeasurementEditor;
