import {useState} from 'react';
import Button from '../../components/forms/Button';
import IconLabel from '../../components/IconLabel';
import RowGroup from '../../components/layout/RowGroup';
import {useNotation} from '../../hooks/useNotation';
import {reasonText, type UnusableRow} from '../../rules/csv/rows/problems';
import {counted} from '../../rules/words';

type LeftOutRowsProps = {rows: UnusableRow[]};

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 50;

const LeftOutRows = ({rows}: LeftOutRowsProps) => {
  const notation = useNotation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    rows.length > 0 && (
      <RowGroup title={`${counted(rows.length, 'row')} left out`}>
        {rows.slice(0, shown).map(row => (
          <IconLabel
            key={row.line}
            label={`Line ${row.line}`}
            caption={reasonText(row, notation)}
          />
        ))}
        {shown < rows.length && (
          <Button
            look="link"
            label="Show more"
            onPress={() => setShown(shown + SHOWN_PER_TAP)}
          />
        )}
      </RowGroup>
    )
  );
};

export default LeftOutRows;
