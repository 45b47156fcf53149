import {StyleSheet, View} from 'react-native';
import {useDevice} from '../contexts/DeviceContext';
import {useBreakpoints} from '../hooks/useBreakpoints';
import {useNotation} from '../hooks/useNotation';
import {bmiText} from '../rules/body/height';
import {momentName} from '../rules/time/dateText';
import {weightText} from '../rules/weights/weightText';
import {useAppSelector} from '../store/hooks';
import {selectToday} from '../store/slices/session';
import type {WeighInDetails} from '../tasks/weighIns';
import AppText from './AppText';
import Card from './layout/Card';
import Row from './layout/Row';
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
      <Row spread={useBreakpoints().hasLargeText}>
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
