import {memo} from 'react';
import Pill from '../../components/forms/Pill';
import {useDevice} from '../../contexts/DeviceContext';
import {entryOf} from '../../rules/weights/weightEntry';
import type {Pad} from '../../rules/weights/weightPad';
import {
  compactWeightText,
  weightText,
  type Notation,
} from '../../rules/weights/weightText';
import {spoken} from '../../rules/words';

type NearbyPillProps = {
  kg: number;
  notation: Notation;
  isChosen: boolean;
  onChange: (pad: Pad) => void;
};

const NearbyPill = ({kg, notation, isChosen, onChange}: NearbyPillProps) => {
  const {hapticTick} = useDevice();
  const label = compactWeightText(kg, notation);
  return (
    <Pill
      option={{value: kg, label, spokenLabel: spoken(weightText(kg, notation))}}
      isChosen={isChosen}
      onPress={() => {
        hapticTick();
        onChange({entry: entryOf(kg, notation), field: 'main'});
      }}
    />
  );
};

export default memo(NearbyPill);
