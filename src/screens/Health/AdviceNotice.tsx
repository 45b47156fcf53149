import Notice from '../../components/feedback/Notice';
import {useDevice} from '../../contexts/DeviceContext';
import type {Advice} from '../../rules/health/advice';
import {useAppSelector} from '../../store/hooks';

type AdviceNoticeProps = {advice: Advice | null};

const AdviceNotice = ({advice}: AdviceNoticeProps) => {
  const {health} = useDevice();
  const access = useAppSelector(state => state.healthStatus.access ?? 'denied');
  if (!advice) {
    return null;
  }
  const {title, message, link} = advice;
  const choices = link
    ? [{label: link, onPress: () => health.openSettings(access)}]
    : undefined;
  return (
    <Notice
      icon="heart-dislike-outline"
      tone="caution"
      title={title}
      message={message}
      choices={choices}
    />
  );
};

export default AdviceNotice;
