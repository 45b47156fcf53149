import {useState} from 'react';
import LinkRow from '../../components/forms/LinkRow';
import OptionPills from '../../components/forms/OptionPills';
import type {Option} from '../../components/forms/Pill';
import RowGroup from '../../components/layout/RowGroup';
import {
  columnNames,
  NEEDED_ROLES,
  OPTIONAL_ROLES,
  type Role,
} from '../../rules/csv/columns/columns';
import type {Choices} from '../../rules/csv/questions/choices';
import {listed} from '../../rules/words';
import type {ImportDraft} from './useImportDraft';

type ColumnPickersProps = {
  draft: ImportDraft;
  onChoose: (change: Choices) => void;
};

type ColumnOption = Option<number | null>;

const NONE: ColumnOption = {value: null, label: 'None'};
const OTHERS_AT_FIRST = 2;

/** What was said of one column's cells doesn't hold for another's. */
const CLEARED_ANSWERS: Partial<Record<Role, Choices>> = {
  date: {dateOrder: undefined, year: undefined},
  weight: {unit: undefined, stoneStyle: undefined},
  unit: {unit: undefined},
  person: {person: undefined},
};

/** A scale's export can have twenty columns, so only a few stand beside the chosen one. */
const shortlist = (
  all: ColumnOption[],
  chosen: number | null,
): ColumnOption[] => {
  const others = all
    .filter(({value}) => value !== chosen)
    .slice(0, OTHERS_AT_FIRST);
  return all.filter(
    option =>
      chosen === null || option.value === chosen || others.includes(option),
  );
};

const ColumnPickers = ({
  draft: {file, choices, layout},
  onChoose,
}: ColumnPickersProps) => {
  const [showsAll, setShowsAll] = useState(false);
  const all = columnNames(file.table).map((label, value) => ({label, value}));
  const alsoRead = OPTIONAL_ROLES.flatMap(role => {
    const column = layout.columns[role];
    return column === null ? [] : `the ${role} from “${all[column].label}”`;
  });

  const pillsFor = (role: Role, options: ColumnOption[]) => (
    <OptionPills
      key={role}
      label={`Column for the ${role}`}
      options={options}
      chosen={layout.columns[role]}
      onChoose={column =>
        column !== layout.columns[role] &&
        onChoose({
          ...CLEARED_ANSWERS[role],
          columns: {...choices.columns, [role]: column},
        })
      }
    />
  );

  return showsAll ? (
    <>
      {NEEDED_ROLES.map(role => pillsFor(role, all))}
      {OPTIONAL_ROLES.map(role => pillsFor(role, [NONE, ...all]))}
    </>
  ) : (
    <>
      {NEEDED_ROLES.map(role =>
        pillsFor(role, shortlist(all, layout.columns[role])),
      )}
      {all.length > NEEDED_ROLES.length && (
        <RowGroup>
          <LinkRow
            label="Pick other columns"
            caption={alsoRead[0] && `Also reading ${listed(alsoRead)}`}
            onPress={() => setShowsAll(true)}
          />
        </RowGroup>
      )}
    </>
  );
};

export default ColumnPickers;
