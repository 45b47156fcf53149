import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Input from '../../components/forms/Input';
import Icon from '../../components/Icon';
import Card from '../../components/layout/Card';
import {LONGEST_NOTE} from '../../rules/records/records';

type NoteFieldProps = {note: string; onChange: (note: string) => void};

const NoteField = ({note, onChange}: NoteFieldProps) => (
  <Card style={styles.card}>
    <Icon name="create-outline" size={20} />
    <Input
      label="Note"
      placeholder="Note (optional)"
      value={note}
      maxLength={LONGEST_NOTE}
      returnKeyType="done"
      onChangeText={onChange}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 1,
  },
});

export default memo(NoteField);
