import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/forms/Button';
import Row from '../../components/layout/Row';
import {useDevice} from '../../contexts/DeviceContext';
import {useAsk} from '../../contexts/DialogContext';
import type {GoalDraft} from '../../rules/editor/goalDraft';
import {fullDate} from '../../rules/time/dateText';
import {dayOf} from '../../rules/time/days';
import type {WeightEntry} from '../../rules/weights/weightEntry';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/slices/settings';
import {connectHealth, setHealthRead} from '../../tasks/health/connection';
import {syncHealth} from '../../tasks/health/sync';
import NoNearWeight from './NoNearWeight';
import {useHealthSearch} from './useHealthSearch';

const READING =
  'Your past weights come in, and fill in the start weight and past checkpoints.';

type HealthHistoryLinkProps = {
  draft: GoalDraft;
  onFound: (startWeight: WeightEntry) => void;
};

const HealthHistoryLink = ({draft, onFound}: HealthHistoryLinkProps) => {
  const ask = useAsk();
  const {name} = useDevice().health;
  const {healthConnected, healthRead} = useAppSelector(selectSettings);
  const {search, nearest, start, take} = useHealthSearch(draft, onFound);

  const offerToConnect = (): void =>
    ask({
      title: `Sync with ${name}?`,
      message: healthConnected
        ? READING
        : `${READING} This also turns writing on, so the weights you log go to ${name}.`,
      choices: [
        {
          label: 'Connect',
          onPress: () =>
            start(healthConnected ? setHealthRead(true) : connectHealth()),
        },
      ],
    });

  return (
    <>
      <Row spread style={styles.row}>
        <Button
          look="link"
          icon="heart"
          label={search.step === 'looking' ? 'Looking…' : 'Use health history'}
          disabled={search.step === 'looking'}
          onPress={healthRead ? () => start(syncHealth()) : offerToConnect}
        />
        {search.step === 'done' &&
          search.used.weightKg === draft.startWeight.exactKg && (
            <AppText type="caption" color="muted">
              {`From ${fullDate(dayOf(search.used))}`}
            </AppText>
          )}
      </Row>
      {search.step === 'open' && (
        <NoNearWeight nearest={nearest} unit={draft.unit} onUse={take} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {marginVertical: -8},
});

export default HealthHistoryLink;
