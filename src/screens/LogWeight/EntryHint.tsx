import AppText from '../../components/AppText';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {GoalReport} from '../../rules/goals/goalReport';
import {entryHint, type EntrySoFar} from '../../rules/weighIns/entryHint';
import {useAppSelector} from '../../store/hooks';
import {selectWeighInsToDate} from '../../store/progressSelectors';
import {selectActiveReports} from '../../store/slices/goals';
import {selectToday} from '../../store/slices/session';

type EntryHintProps = EntrySoFar & {
  /** The goal that the user came from, if any. */
  report: GoalReport | undefined;
};

const EntryHint = ({report, ...entry}: EntryHintProps) => {
  const weighIns = useAppSelector(selectWeighInsToDate);
  const today = useAppSelector(selectToday);
  const activeReports = useAppSelector(selectActiveReports);
  const reports = report ? [report] : activeReports;

  const {text, tone} = entryHint(entry, reports, weighIns, today);
  useAnnouncement(tone === 'muted' ? null : text);
  return (
    <AppText type="caption" color={tone} centered>
      {text}
    </AppText>
  );
};

export default EntryHint;
