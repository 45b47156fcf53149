import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import FoldButton from '../../components/forms/FoldButton';
import ScrollList from '../../components/layout/ScrollList';
import GroupedCell from '../../components/list/GroupedCell';
import {useNotation} from '../../hooks/useNotation';
import {judgedWeights} from '../../rules/keeping/judgedWeights';
import {weeksOf, type KeepingReport} from '../../rules/keeping/keepingReport';
import {keptWeightName} from '../../rules/keeping/keepingText';
import {deleteKeptWeight} from '../../tasks/keptWeights';
import {GUTTER} from '../../theme/sizes';
import DetailFrame from '../GoalDetail/DetailFrame';
import KeepingOverview from './KeepingOverview';
import WeekRow from './WeekRow';

type KeepingViewProps = {report: KeepingReport};

const WEEKS_UNFOLDED = 4;

const KeepingView = ({report}: KeepingViewProps) => {
  const {kept, weighIns, asOf, weeks} = report;
  const {decimalMark} = useNotation();
  const [showsAll, setShowsAll] = useState(false);
  const listed = useMemo(
    () =>
      showsAll
        ? weeksOf(kept, judgedWeights(weighIns, kept.startDate, asOf))
        : weeks.slice(0, WEEKS_UNFOLDED),
    [showsAll, kept, weighIns, asOf, weeks],
  );
  const hasEarlier =
    weeks.length > WEEKS_UNFOLDED || report.firstDay > kept.startDate;

  return (
    <DetailFrame
      goal={kept}
      name={keptWeightName(kept, decimalMark)}
      choices={[]}
      deletion={deleteKeptWeight(kept)}>
      <ScrollList
        data={listed}
        keyExtractor={({start}) => String(start)}
        renderItem={({item, index}) => (
          <GroupedCell
            isFirst={index === 0}
            isLast={index === listed.length - 1}>
            <WeekRow week={item} unit={kept.unit} />
          </GroupedCell>
        )}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<KeepingOverview report={report} />}
        ListFooterComponent={
          hasEarlier ? (
            <FoldButton
              contents="earlier weeks"
              isOpen={showsAll}
              onToggle={() => setShowsAll(!showsAll)}
            />
          ) : null
        }
      />
    </DetailFrame>
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER},
});

export default KeepingView;
