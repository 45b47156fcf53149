import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import {ROUND} from '../../theme/sizes';
import AppText from '../AppText';
import Row from '../layout/Row';

type MeterProps = {label?: string; percent: number};

const Meter = ({label = '', percent}: MeterProps) => {
  const palette = usePalette();
  return (
    <View style={styles.meter}>
      <Row spread>
        <AppText type="figure" color="primary">
          {label}
        </AppText>
        <AppText type="figure" color="primary">{`${percent}%`}</AppText>
      </Row>
      <View style={[styles.track, {backgroundColor: palette.track}]}>
        <View
          style={[
            styles.done,
            {width: `${percent}%`, backgroundColor: palette.primary},
          ]}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  meter: {flexGrow: 1, flexShrink: 1, gap: 4},
  track: {borderRadius: ROUND, overflow: 'hidden'},
  done: {height: 10, borderRadius: ROUND},
});

export default Meter;
