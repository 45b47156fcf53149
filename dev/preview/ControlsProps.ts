import type {FakeDevice} from '../fakes/fakeDevice';

export type ControlsProps = {device: FakeDevice};
