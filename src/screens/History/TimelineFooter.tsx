import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/forms/Button';
import {viewShowing} from '../../rules/chart/viewport';
import {dayOf} from '../../rules/time/days';
import {latestBetween} from '../../rules/weighIns/weighIns';
import {useAppSelector} from '../../store/hooks';
import {GAP} from '../../theme/sizes';
import type {HistoryPlace} from './useHistoryPlace';

type TimelineFooterProps = {place: HistoryPlace; isListEmpty: boolean};

/** The list ends with the chart's range, so this leads on to what came before, across any gap. */
const TimelineFooter = ({place, isListEmpty}: TimelineFooterProps) => {
  const {view, extent, listed} = place;
  const earlier = useAppSelector(state =>
    latestBetween(state.weighIns, -Infinity, listed.from - 1),
  );
  return (
    <>
      {isListEmpty && (
        <AppText color="muted" centered style={styles.nothing}>
          No weigh-ins on these days.
        </AppText>
      )}
      {earlier && (
        <Button
          look="link"
          label="Show earlier"
          onPress={() =>
            place.changeView(viewShowing(view, dayOf(earlier), extent))
          }
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  nothing: {marginTop: GAP},
});

export default TimelineFooter;
