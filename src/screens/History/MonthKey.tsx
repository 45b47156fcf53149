import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/layout/Row';
import {MOVEMENT_ICONS} from './movementIcons';

type MonthKeyProps = {loggedDays: number; days: number};

const ENTRIES = [
  {icon: MOVEMENT_ICONS.down, meaning: 'Down'},
  {icon: MOVEMENT_ICONS.up, meaning: 'Up'},
  {icon: MOVEMENT_ICONS.level, meaning: 'Level'},
];

const MonthKey = ({loggedDays, days}: MonthKeyProps) => (
  <Row spread style={styles.key}>
    {ENTRIES.map(({icon, meaning}) => (
      <Row key={meaning} aria-hidden style={styles.entry}>
        <Icon name={icon} size={11} color="muted" />
        <AppText type="caption" color="muted">
          {meaning}
        </AppText>
      </Row>
    ))}
    <AppText type="caption" color="muted" centered>
      {`${loggedDays} of ${days} days logged`}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  key: {justifyContent: 'center', marginTop: 8},
  entry: {columnGap: 3},
});

export default MonthKey;
