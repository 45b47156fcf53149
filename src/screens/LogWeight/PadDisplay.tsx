import {StyleSheet, View} from 'react-native';
import Tappable from '../../components/forms/Tappable';
import {usePalette} from '../../contexts/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {selectField, type Pad} from '../../rules/weights/weightPad';
import type {Unit} from '../../rules/weights/weights';
import {spoken} from '../../rules/words';
import {GUTTER} from '../../theme/sizes';
import PadNumber from './PadNumber';

type PadDisplayProps = {pad: Pad; unit: Unit; onChange: (pad: Pad) => void};

const STONE_FIELDS = [
  {field: 'main', fieldUnit: 'st'},
  {field: 'pounds', fieldUnit: 'lb'},
] as const;

const inWords = (text: string, unit: Unit): string =>
  spoken(`${text || 0} ${unit}`);

const PadDisplay = ({pad, unit, onChange}: PadDisplayProps) => {
  const palette = usePalette();
  useAnnouncement(pad.entry[pad.field]);

  if (unit !== 'st') {
    return (
      <View accessible role="group" aria-label={inWords(pad.entry.main, unit)}>
        <PadNumber text={pad.entry.main} unit={unit} />
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label="Type into" style={styles.fields}>
      {STONE_FIELDS.map(({field, fieldUnit}) => (
        <Tappable
          key={field}
          role="radio"
          aria-checked={field === pad.field}
          aria-label={inWords(pad.entry[field], fieldUnit)}
          onPress={() => onChange(selectField(pad, field))}
          style={[
            styles.field,
            {
              borderColor:
                field === pad.field ? palette.primary : palette.track,
            },
          ]}>
          <PadNumber isOneOfTwo text={pad.entry[field]} unit={fieldUnit} />
        </Tappable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', justifyContent: 'center', gap: GUTTER},
  field: {borderBottomWidth: 3},
});

export default PadDisplay;
