import {useState} from 'react';
import Button from '../../components/forms/Button';
import OptionPills from '../../components/forms/OptionPills';
import type {Option} from '../../components/forms/Pill';
import type {Choices} from '../../rules/csv/choices';
import {columnNames, ROLES, type Role} from '../../rules/csv/columns';
import type {ImportDraft} from './useImportDraft';

type ColumnPickersProps = {
  draft: ImportDraft;
  onChange: (choices: Choices) => void;
};

const NONE: Option<null> = {value: null, label: 'None'};

const isNeeded = (role: Role): boolean => role === 'date' || role === 'weight';

const ColumnPickers = ({
  draft: {table, choices, layout},
  onChange,
}: ColumnPickersProps) => {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Button
        look="link"
        label="Pick other columns"
        onPress={() => setIsOpen(true)}
      />
    );
  }
  const columns = columnNames(table).map((label, value) => ({label, value}));
  return ROLES.map(role => (
    <OptionPills<number | null>
      key={role}
      label={`Column for the ${role}`}
      options={isNeeded(role) ? columns : [NONE, ...columns]}
      chosen={layout.columns[role]}
      onChoose={column =>
        onChange({...choices, columns: {...choices.columns, [role]: column}})
      }
    />
  ));
};

export default ColumnPickers;
