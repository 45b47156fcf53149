import AppText from '../../components/AppText';
import {useAnnouncement} from '../../components/useAnnouncement';
import {entryHint, type EntrySoFar} from '../../rules/entryHint';
import type {GoalReport} from '../../rules/goalReport';
import {useAppSelector} from '../../store/hooks';
import {
  selectActiveReports,
  selectToday,
  selectWeighIns,
} from '../../store/selectors';

type EntryHintProps = EntrySoFar & {
  /** The goal that the user came from, if any. */
  report: GoalReport | undefined;
};

const EntryHint = ({report, ...entry}: EntryHintProps) => {
  const weighIns = useAppSelector(selectWeighIns);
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
