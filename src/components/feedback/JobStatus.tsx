import {StyleSheet, View} from 'react-native';
import type {JobRunner} from '../../hooks/useJob';
import AppText from '../AppText';
import Card from '../layout/Card';
import Meter from './Meter';
import Notice from './Notice';

type JobStatusProps = {
  job: JobRunner;
  /** What it is doing, such as "Checking the file". */
  activity: string;
  /** The title over the reason, if it fails. */
  failure: string;
};

/** A job's progress, or why it failed. */
const JobStatus = ({
  job: {percent, problem},
  activity,
  failure,
}: JobStatusProps) => {
  if (problem !== null) {
    return (
      <Notice
        icon="alert-circle"
        tone="bad"
        title={failure}
        message={problem}
      />
    );
  }
  return (
    percent !== null && (
      <Card style={styles.card}>
        <AppText type="label">{`${activity}…`}</AppText>
        <View
          accessible
          role="progressbar"
          aria-label={activity}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}>
          <Meter percent={percent} />
        </View>
      </Card>
    )
  );
};

const styles = StyleSheet.create({
  card: {gap: 8},
});

export default JobStatus;
