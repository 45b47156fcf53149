import {withTyped, type WeightEntry} from '../../rules/weights/weightEntry';
import type {Unit} from '../../rules/weights/weights';
import Field from './Field';
import MeasureInput from './MeasureInput';

type WeightFieldProps = {
  label: string;
  unit: Unit;
  entry: WeightEntry;
  problem?: string | null;
  onChange: (entry: WeightEntry) => void;
};

const WeightField = ({
  label,
  unit,
  entry,
  problem,
  onChange,
}: WeightFieldProps) => (
  <Field label={label} problem={problem}>
    <MeasureInput
      label={unit === 'st' ? `${label}, stone` : label}
      unit={unit}
      isOneOfTwo={unit === 'st'}
      value={entry.main}
      onChangeText={text => onChange(withTyped(entry, 'main', text))}
    />
    {unit === 'st' && (
      <MeasureInput
        label={`${label}, pounds`}
        unit="lb"
        isOneOfTwo
        value={entry.pounds}
        onChangeText={text => onChange(withTyped(entry, 'pounds', text))}
      />
    )}
  </Field>
);

export default WeightField;
