import type {ControlsProps} from './ControlsProps';
import Flag from './Flag';

const FaultControls = ({device}: ControlsProps) => (
  <fieldset>
    <legend>Faults</legend>
    <Flag label="Disk is full" of={device.disk} name="isFull" />
    <Flag label="Keystore can’t be read" of={device.keystore} name="isBroken" />
    <Flag
      label="Refuse the camera and library"
      of={device.camera}
      name="isDenied"
    />
    <Flag
      label="Refuse notifications"
      of={device.notifications}
      name="isDenied"
    />
  </fieldset>
);

export default FaultControls;
