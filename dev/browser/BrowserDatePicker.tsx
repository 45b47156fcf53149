import {useState} from 'react';
import type {DatePickerProps} from '../../src/device/nativeViews';
import {isoDate, timeOfDay} from '../../src/rules/time/dateText';
import {DAY_MS, MINUTE_MS} from '../../src/rules/time/days';

/** The browser's input lies unseen over the app's own text, and shows while it has the focus. */
const BrowserDatePicker = (props: DatePickerProps) => {
  const {mode, value, latest, palette} = props;
  const [typed, setTyped] = useState<string>();
  const isDate = mode === 'date';
  return (
    <div className="date-picker">
      {props.children}
      <input
        type={mode}
        required
        aria-label={props.label}
        value={typed ?? (isDate ? isoDate(value) : timeOfDay(value, true))}
        min={isDate ? '1900-01-01' : undefined}
        max={latest === undefined ? '2999-12-31' : isoDate(latest)}
        style={{color: palette.text, background: palette.card}}
        onClick={({currentTarget}) => currentTarget.showPicker()}
        onBlur={() => setTyped(undefined)}
        onChange={({target}) => {
          setTyped(target.value);
          if (target.validity.valid) {
            props.onChange(
              target.valueAsNumber / (isDate ? DAY_MS : MINUTE_MS),
            );
          }
        }}
      />
    </div>
  );
};

export default BrowserDatePicker;
