import Notice from '../../../components/feedback/Notice';
import type {Goal, KeptWeight} from '../../../rules/records/records';
import {useArchiveChoice} from '../useArchiveChoice';

type ArchivedNoticeProps = {goal: Goal | KeptWeight};

const ArchivedNotice = ({goal}: ArchivedNoticeProps) => (
  <Notice
    icon="archive"
    title="This goal is archived"
    message="It stays as it was. Unarchive it to carry on."
    choices={[useArchiveChoice(goal)]}
  />
);

export default ArchivedNotice;
