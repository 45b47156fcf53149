import {useState} from 'react';
import Button from '../../components/forms/Button';
import OptionPills from '../../components/forms/OptionPills';
import type {ChooserProps} from '../../components/forms/Pill';
import {dateOfDay} from '../../rules/time/days';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';

type YearPillsProps = Omit<ChooserProps<number>, 'options'>;

const SHOWN_AT_FIRST = 4;
const SHOWN_PER_TAP = 12;

const YearPills = (props: YearPillsProps) => {
  const thisYear = dateOfDay(useAppSelector(selectToday)).getFullYear();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const options = Array.from({length: shown}, (_, age) => ({
    value: thisYear - age,
    label: String(thisYear - age),
  }));
  return (
    <>
      <OptionPills {...props} options={options} compact />
      <Button
        look="link"
        label="Show earlier years"
        onPress={() => setShown(shown + SHOWN_PER_TAP)}
      />
    </>
  );
};

export default YearPills;
