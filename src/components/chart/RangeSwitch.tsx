import type {Range} from '../../rules/chart/viewport';
import type {Option} from '../forms/Pill';
import SegmentedSwitch from '../forms/SegmentedSwitch';
import type {Viewport} from './useViewport';

type RangeSwitchProps = {viewport: Viewport};

const RANGE_OPTIONS: Option<Range>[] = [
  {value: '1M', label: '1M', spokenLabel: '1M, one month'},
  {value: '3M', label: '3M', spokenLabel: '3M, three months'},
  {value: '1Y', label: '1Y', spokenLabel: '1Y, one year'},
  {value: 'All', label: 'All'},
];

const RangeSwitch = ({viewport}: RangeSwitchProps) => (
  <SegmentedSwitch
    label="Range"
    options={RANGE_OPTIONS}
    chosen={viewport.range}
    onChoose={viewport.chooseRange}
  />
);

export default RangeSwitch;
