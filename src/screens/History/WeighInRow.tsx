import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Row from '../../components/Row';
import TitledText from '../../components/TitledText';
import {useDevice} from '../../contexts/DeviceContext';
import {useNotation} from '../../contexts/useNotation';
import {useRoom} from '../../contexts/useRoom';
import {momentName} from '../../rules/dateText';
import {bmiText} from '../../rules/height';
import type {WeighIn} from '../../rules/records';
import {weighInBefore} from '../../rules/weighIns';
import {weighInDetail} from '../../rules/weighInText';
import {weightText} from '../../rules/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/selectors';
import SwipeRow from './SwipeRow';
import {useWeighInActions} from './useWeighInActions';

type WeighInRowProps = {weighIn: WeighIn};

const WeighInRow = ({weighIn}: WeighInRowProps) => {
  const notation = useNotation();
  const {uses24Hours} = useDevice().region;
  const today = useAppSelector(selectToday);
  const heightCm = useAppSelector(state => state.settings.heightCm);
  const previous = useAppSelector(state =>
    weighInBefore(state.weighIns, weighIn),
  );
  const {edit, remove} = useWeighInActions(weighIn);
  return (
    <SwipeRow onEdit={edit} onDelete={remove}>
      <Card testID="weigh-in" style={styles.card}>
        <Row spread={useRoom().hasLargeText}>
          <TitledText
            title={momentName(weighIn, today, uses24Hours)}
            captions={[
              weighInDetail(weighIn, previous, notation),
              weighIn.note,
            ]}
          />
          <View style={styles.weight}>
            <AppText type="figure">
              {weightText(weighIn.weightKg, notation)}
            </AppText>
            {heightCm !== null && (
              <AppText type="caption" color="muted">
                {`BMI ${bmiText(weighIn.weightKg, heightCm, notation.decimalMark)}`}
              </AppText>
            )}
          </View>
        </Row>
      </Card>
    </SwipeRow>
  );
};

const styles = StyleSheet.create({
  card: {minHeight: 62, justifyContent: 'center'},
  weight: {alignItems: 'flex-end'},
});

export default memo(WeighInRow);
