import AppText from './AppText';
import Input from './Input';

type MeasureInputProps = {
  label: string;
  unit: string;
  value: string;
  onChangeText: (text: string) => void;
};

/** A number and its unit, inside a `Field`. */
const MeasureInput = ({unit, ...props}: MeasureInputProps) => (
  <>
    <Input inputMode="decimal" maxLength={6} {...props} />
    <AppText color="muted">{unit}</AppText>
  </>
);

export default MeasureInput;
