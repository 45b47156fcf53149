import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import {ROUND} from '../../theme/sizes';
import AppText from '../AppText';
import Row from '../layout/Row';

type MeterProps = {percent: number};

const Meter = ({percent}: MeterProps) => {
  const palette = usePalette();
  return (
    <Row>
      <View style={[styles.track, {backgroundColor: palette.track}]}>
        <View
          style={[
            styles.done,
            {width: `${percent}%`, backgroundColor: palette.primary},
          ]}
        />
      </View>
      <AppText type="figure" color="primary">{`${percent}%`}</AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  track: {flex: 1, borderRadius: ROUND, overflow: 'hidden'},
  done: {height: 10, borderRadius: ROUND},
});

export default Meter;
