import {memo} from 'react';
import KeyPad from '../../components/forms/KeyPad';
import {useIsKeyboardShown} from '../../hooks/useIsKeyboardShown';
import {
  pressBackspace,
  pressKey,
  type Pad,
} from '../../rules/weights/weightPad';
import type {Notation} from '../../rules/weights/weightText';

type WeightKeysProps = {
  notation: Notation;
  onChange: (update: (pad: Pad) => Pad) => void;
};

/** The number pad, which makes way for the keyboard while a note is typed. */
const WeightKeys = ({notation, onChange}: WeightKeysProps) => {
  const type = (key: string): void =>
    onChange(pad => pressKey(pad, key, notation));
  return (
    !useIsKeyboardShown() && (
      <KeyPad
        onDigit={type}
        onBackspace={() => onChange(pressBackspace)}
        cornerKey={{
          face: notation.decimalMark,
          spokenLabel: 'Decimal point',
          onPress: () => type(notation.decimalMark),
        }}
      />
    )
  );
};

export default memo(WeightKeys);
