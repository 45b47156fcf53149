import type {Option} from '../../components/Pill';
import RowGroup from '../../components/RowGroup';
import {UNIT_OPTIONS} from '../../components/unitOptions';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';
import {saveSettings} from '../../tasks/save';
import type {ThemeName} from '../../theme/palettes';
import SegmentedRow from './SegmentedRow';

const THEME_OPTIONS: Option<ThemeName>[] = [
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
  {value: 'pink', label: 'Pink'},
];

const DisplayRows = () => {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <RowGroup title="Display">
      <SegmentedRow
        icon="scale"
        label="Unit"
        options={UNIT_OPTIONS}
        chosen={settings.defaultUnit}
        onChoose={defaultUnit => dispatch(saveSettings({defaultUnit}))}
      />
      <SegmentedRow
        icon="color-palette"
        label="Theme"
        options={THEME_OPTIONS}
        chosen={settings.theme}
        onChoose={theme => dispatch(saveSettings({theme}))}
      />
    </RowGroup>
  );
};

export default DisplayRows;
