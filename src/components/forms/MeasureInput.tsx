import AppText from '../AppText';
import Input from './Input';

type MeasureInputProps = {
  label: string;
  unit: string;
  value: string;
  /** Keeps the number against its own unit, rather than the one before it. */
  isOneOfTwo: boolean;
  onChangeText: (text: string) => void;
};

/** A number and its unit, inside a `Field`. */
const MeasureInput = ({unit, isOneOfTwo, ...props}: MeasureInputProps) => (
  <>
    <Input
      inputMode="decimal"
      maxLength={6}
      textAlign={isOneOfTwo ? 'right' : 'left'}
      {...props}
    />
    <AppText color="muted">{unit}</AppText>
  </>
);

export default MeasureInput;
