import {StyleSheet, View} from 'react-native';
import {useDevice} from '../contexts/DeviceContext';
import {useNotation} from '../contexts/useNotation';
import {useRoom} from '../contexts/useRoom';
import {momentName} from '../rules/dateText';
import {bmiText} from '../rules/height';
import {weightText} from '../rules/weightText';
import {useAppSelector} from '../store/hooks';
import {selectToday} from '../store/selectors';
import type {WeighInDetails} from '../tasks/weighIns';
import AppText from './AppText';
import Card from './Card';
import Row from './Row';
import TitledText from './TitledText';

type WeighInCardProps = {weighIn: WeighInDetails; detail?: string};

const WeighInCard = ({weighIn, detail}: WeighInCardProps) => {
  const {weightKg, note} = weighIn;
  const notation = useNotation();
  const {uses24Hours} = useDevice().region;
  const today = useAppSelector(selectToday);
  const heightCm = useAppSelector(state => state.settings.heightCm);
  return (
    <Card testID="weigh-in" style={styles.card}>
      <Row spread={useRoom().hasLargeText}>
        <TitledText
          title={momentName(weighIn, today, uses24Hours)}
          captions={[detail]}
        />
        <View style={styles.weight}>
          <AppText type="figure">{weightText(weightKg, notation)}</AppText>
          {heightCm !== null && (
            <AppText type="caption" color="muted">
              {`BMI ${bmiText(weightKg, heightCm, notation.decimalMark)}`}
            </AppText>
          )}
        </View>
      </Row>
      {note !== '' && (
        <AppText type="caption" color="muted">
          {note}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {minHeight: 62, justifyContent: 'center'},
  weight: {alignItems: 'flex-end'},
});

export default WeighInCard;
