import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import AppText from '../AppText';
import ProblemText from '../feedback/ProblemText';
import Card from '../layout/Card';

type FieldProps = PropsWithChildren<{label: string; problem?: string | null}>;

/** A labelled card around an input, with its error beneath. */
const Field = ({label, problem, children}: FieldProps) => {
  const palette = usePalette();
  const borderColor = problem ? palette.bad : palette.card;
  return (
    <View style={styles.field}>
      <Card style={[styles.card, {borderColor}]}>
        <AppText type="caption" color="muted">
          {label}
        </AppText>
        <View style={styles.input}>{children}</View>
      </Card>
      <ProblemText problem={problem} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 4},
  card: {paddingTop: 9, paddingBottom: 0, borderWidth: 1},
  input: {flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: -8},
});

export default Field;
