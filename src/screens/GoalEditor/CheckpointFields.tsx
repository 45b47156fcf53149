import OptionPills from '../../components/forms/OptionPills';
import type {Option} from '../../components/forms/Pill';
import SwitchRow from '../../components/forms/SwitchRow';
import RowGroup from '../../components/layout/RowGroup';
import {rhythmOf} from '../../rules/editor/goalDraft';
import {allowsNearbyDays, hasWeighInDay} from '../../rules/goals/schedule';
import type {Frequency} from '../../rules/records/records';
import type {DraftProps} from './draftProps';

const FREQUENCY_OPTIONS: Option<Frequency>[] = [
  {value: 'daily', label: 'Daily'},
  {value: '3d', label: 'Every 3 days'},
  {value: 'weekly', label: 'Weekly'},
  {value: '2w', label: 'Fortnightly'},
  {value: 'monthly', label: 'Monthly'},
];

const WEEKDAY_OPTIONS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map(
  (label, value) => ({value, label}),
);

const CheckpointFields = ({draft, onChange}: DraftProps) => (
  <>
    <OptionPills
      label="Checkpoints"
      options={FREQUENCY_OPTIONS}
      chosen={draft.frequency}
      onChoose={frequency => onChange({frequency})}
    />
    {hasWeighInDay(draft.frequency) && (
      <OptionPills
        compact
        label="Weigh-in day"
        options={WEEKDAY_OPTIONS}
        chosen={rhythmOf(draft).weighInDay}
        onChoose={weighInDay => onChange({weighInDay})}
      />
    )}
    <RowGroup>
      {allowsNearbyDays(draft.frequency) && (
        <SwitchRow
          label="Count nearby days"
          caption="Up to two days early or late"
          isOn={draft.countsNearbyDays}
          onChange={countsNearbyDays => onChange({countsNearbyDays})}
        />
      )}
      <SwitchRow
        label="Adaptive"
        caption="Re-plan from each weigh-in, same end date"
        isOn={draft.adaptive}
        onChange={adaptive => onChange({adaptive})}
      />
    </RowGroup>
  </>
);

export default CheckpointFields;
