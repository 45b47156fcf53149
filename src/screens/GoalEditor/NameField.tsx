import Field from '../../components/forms/Field';
import Input from '../../components/forms/Input';
import {defaultGoalName} from '../../rules/editor/goalDraft';
import {LONGEST_NAME} from '../../rules/records/records';
import {parseEntry} from '../../rules/weights/weightEntry';
import type {DraftProps} from './draftProps';

const NameField = ({draft, onChange}: DraftProps) => {
  const targetKg = parseEntry(draft.targetWeight, draft).kg;
  return (
    <Field label="Name">
      <Input
        label="Name"
        value={draft.name}
        placeholder={
          targetKg === null ? 'Optional' : defaultGoalName(targetKg, draft)
        }
        maxLength={LONGEST_NAME}
        returnKeyType="done"
        onChangeText={name => onChange({name})}
      />
    </Field>
  );
};

export default NameField;
