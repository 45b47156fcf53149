import {StyleSheet, View} from 'react-native';
import type {JobRunner} from '../../hooks/useJob';
import AppText from '../AppText';
import Button from '../forms/Button';
import Card from '../layout/Card';
import Row from '../layout/Row';
import Meter from './Meter';
import Notice from './Notice';

type JobStatusProps = {
  job: JobRunner;
  /** What it is doing, such as "Checking the file". */
  activity: string;
  /** The title over the reason, if it fails. */
  failure: string;
  /** Puts Cancel beside the progress, where a second tap on the main button can't land on it. */
  isCancellable?: boolean;
};

/** A job's progress, or why it failed. */
const JobStatus = ({
  job: {percent, problem, cancel},
  activity,
  failure,
  isCancellable,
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
        <Row spread>
          <AppText type="label">{`${activity}…`}</AppText>
          {isCancellable && (
            <Button look="link" label="Cancel" onPress={cancel} />
          )}
        </Row>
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
