import Footnote from '../../components/Footnote';
import SwitchRow from '../../components/forms/SwitchRow';
import RowGroup from '../../components/layout/RowGroup';
import {SHORTEST_BACKUP_PASSWORD} from '../../rules/backup/password';
import BackupPasswordField from './BackupPasswordField';
import type {Protection} from './useProtection';

type ProtectionFieldsProps = {protection: Protection};

const FIELDS = [
  {field: 'password', label: 'Password'},
  {field: 'repeat', label: 'Repeat password'},
] as const;

const ProtectionFields = ({
  protection: {isOn, setIsOn, typed, type, problem},
}: ProtectionFieldsProps) => (
  <>
    <RowGroup>
      <SwitchRow
        icon={isOn ? 'lock-closed' : 'lock-open'}
        label="Protect with a password"
        caption={
          isOn
            ? 'Only the password opens the file.'
            : 'Without one, anyone with the file can see your weights and photos.'
        }
        isOn={isOn}
        onChange={setIsOn}
      />
    </RowGroup>
    {isOn && (
      <>
        {FIELDS.map(({field, label}) => (
          <BackupPasswordField
            key={field}
            isNew
            label={label}
            text={typed[field]}
            problem={problem?.field === field ? problem.message : null}
            onChange={text => type({[field]: text})}
          />
        ))}
        <Footnote>
          {`At least ${SHORTEST_BACKUP_PASSWORD} characters. Keep it somewhere safe: if you forget it, it can’t be recovered.`}
        </Footnote>
      </>
    )}
  </>
);

export default ProtectionFields;
