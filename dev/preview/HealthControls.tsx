import {DAY_MS} from '../../src/rules/time/days';
import type {ControlsProps} from './ControlsProps';
import Flag from './Flag';
import {timestamp} from './timestamp';

const HealthControls = ({device: {clock, health}}: ControlsProps) => {
  const addReading = (form: FormData): void => {
    const takenAt = clock.now() - Number(form.get('daysAgo')) * DAY_MS;
    health.addScaleReading(Number(form.get('kg')), takenAt);
    health.hint();
  };
  const lastId =
    health.state.samples.filter(({isOurs}) => !isOurs).at(-1)?.id ?? '';
  const correctReading = (form: FormData): void => {
    health.correctScaleReading(lastId, Number(form.get('kg')));
    health.hint();
  };
  const removeReading = (): void => {
    health.removeScaleReading(lastId);
    health.hint();
  };
  return (
    <fieldset>
      <legend>Health store</legend>
      <form action={addReading}>
        <label>
          Scale reading
          <input name="kg" type="number" step="any" placeholder="kg" required />
        </label>
        <label>
          Days ago
          <input name="daysAgo" type="number" min={0} defaultValue={0} />
        </label>
        <button>Add scale reading</button>
        <button formAction={correctReading} disabled={!lastId}>
          Correct last scale reading
        </button>
        <button type="button" onClick={removeReading} disabled={!lastId}>
          Remove last scale reading
        </button>
      </form>
      <Flag label="Revoke reading" of={health.state} name="refusesRead" />
      <Flag label="Revoke writing" of={health.state} name="refusesWrite" />
      <Flag
        label="Hide a read refusal, as iOS does"
        of={health}
        name="hidesReadRefusal"
      />
      <Flag label="Fail writes" of={health.state} name="failsWrites" />
      <Flag
        label="Writes land but report failure"
        of={health.state}
        name="failsAfterWriting"
      />
      <Flag label="Fail reads" of={health.state} name="failsReads" />
      <Flag label="Reads hang" of={health} name="hangsReads" />
      <ul aria-label="Samples in the health store">
        {health.state.samples.map(({id, takenAt, weightKg, isOurs}) => (
          <li key={id}>
            {timestamp(takenAt)}, {weightKg.toFixed(1)} kg,{' '}
            {isOurs ? 'Weighstone' : 'scale'}
          </li>
        ))}
      </ul>
    </fieldset>
  );
};

export default HealthControls;
