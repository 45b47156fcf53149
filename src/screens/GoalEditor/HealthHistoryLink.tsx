import {useState} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Row from '../../components/Row';
import {useDevice} from '../../contexts/DeviceContext';
import {useAsk} from '../../contexts/DialogContext';
import {fullDate} from '../../rules/dateText';
import {dayOf} from '../../rules/days';
import type {GoalDraft} from '../../rules/goalDraft';
import {canRead} from '../../rules/health/access';
import {accessAdvice, readAdvice} from '../../rules/health/advice';
import type {WeighIn} from '../../rules/records';
import {entryOf, type WeightEntry} from '../../rules/weightEntry';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';
import {connectHealth, switchReading} from '../../tasks/health/connection';
import {nearestInHealth} from '../../tasks/health/history';
import AdviceNotice from '../Health/AdviceNotice';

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
  const [search, setSearch] = useState<{found?: WeighIn}>();

  const find = async (): Promise<void> => {
    const found = await dispatch(nearestInHealth(draft.startDate));
    setSearch({found});
    if (found) {
      onFound(entryOf(found.weightKg, draft));
    }
  };

  const connectAndFind = async (): Promise<void> => {
    await (healthConnected
      ? dispatch(switchReading(true))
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
  const isEmpty = {
    title: `No weights in ${name}`,
    message: 'Type your start weight instead.',
  };

  return (
    <>
      <Row spread style={styles.row}>
        <Button
          look="link"
          icon="heart"
          label="Use health history"
          onPress={healthRead ? find : offerToConnect}
        />
        {search?.found?.weightKg === draft.startWeight.exactKg && (
          <AppText type="caption" color="muted">
            {`From ${fullDate(dayOf(search.found))}`}
          </AppText>
        )}
      </Row>
      {search && !search.found && <AdviceNotice advice={whyNone ?? isEmpty} />}
    </>
  );
};

const styles = StyleSheet.create({
  row: {marginVertical: -8},
});

export default HealthHistoryLink;
