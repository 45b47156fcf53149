import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/forms/Button';
import Row from '../../components/layout/Row';
import {useDevice} from '../../contexts/DeviceContext';
import {useAsk} from '../../contexts/DialogContext';
import type {GoalDraft} from '../../rules/editor/goalDraft';
import {canRead} from '../../rules/health/access';
import {accessAdvice, readAdvice} from '../../rules/health/advice';
import {fullDate} from '../../rules/time/dateText';
import {dayOf} from '../../rules/time/days';
import type {WeightEntry} from '../../rules/weights/weightEntry';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/slices/settings';
import {connectHealth, setHealthRead} from '../../tasks/health/connection';
import AdviceNotice from '../Health/AdviceNotice';
import {useHealthSearch} from './useHealthSearch';

type HealthHistoryLinkProps = {
  draft: GoalDraft;
  onFound: (startWeight: WeightEntry) => void;
};

const HealthHistoryLink = ({draft, onFound}: HealthHistoryLinkProps) => {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const {name} = useDevice().health;
  const {healthConnected, healthRead} = useAppSelector(selectSettings);
  const status = useAppSelector(state => state.healthStatus);
  const [search, find] = useHealthSearch(draft, onFound);

  const connectAndFind = async (): Promise<void> => {
    await (healthConnected
      ? dispatch(setHealthRead(true))
      : dispatch(connectHealth()));
    await find();
  };

  const offerToConnect = (): void =>
    ask({
      title: `Sync with ${name}?`,
      message:
        'Your past weights come in, and fill in the start weight and past checkpoints.',
      choices: [{label: 'Connect', onPress: connectAndFind}],
    });

  const whyNone =
    status.access && !canRead(status.access)
      ? accessAdvice(status.access, name)
      : readAdvice(status, name);
  const emptyStore = {
    title: `No weights in ${name}`,
    message: `If it has older ones, allow Weighstone to read past data in ${name}. Or type your start weight.`,
  };

  return (
    <>
      <Row spread style={styles.row}>
        <Button
          look="link"
          icon="heart"
          label={search === 'looking' ? 'Looking…' : 'Use health history'}
          disabled={search === 'looking'}
          onPress={healthRead ? find : offerToConnect}
        />
        {typeof search === 'object' &&
          search.weightKg === draft.startWeight.exactKg && (
            <AppText type="caption" color="muted">
              {`From ${fullDate(dayOf(search))}`}
            </AppText>
          )}
      </Row>
      {search === 'nothing-found' && (
        <AdviceNotice advice={whyNone ?? emptyStore} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {marginVertical: -8},
});

export default HealthHistoryLink;
