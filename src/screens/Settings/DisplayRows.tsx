import {useNavigation} from '@react-navigation/native';
import LinkRow from '../../components/forms/LinkRow';
import type {Option} from '../../components/forms/Pill';
import {UNIT_OPTIONS} from '../../components/forms/unitOptions';
import RowGroup from '../../components/layout/RowGroup';
import {useNotation} from '../../hooks/useNotation';
import type {Navigation} from '../../routes';
import {heightText} from '../../rules/body/height';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/slices/settings';
import {saveSettings} from '../../tasks/save';
import type {ThemeName} from '../../theme/palettes';
import SegmentedRow from './SegmentedRow';

const THEME_OPTIONS: Option<ThemeName>[] = [
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
  {value: 'pink', label: 'Pink'},
  {value: 'system', label: 'System'},
];

const DisplayRows = () => {
  const navigation = useNavigation<Navigation>();
  const notation = useNotation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <RowGroup title="Display">
      <SegmentedRow
        icon="scale"
        label="Unit"
        note="Goals keep their own unit."
        options={UNIT_OPTIONS}
        chosen={settings.defaultUnit}
        onChoose={defaultUnit =>
          dispatch(saveSettings({defaultUnit, isUnitChosen: true}))
        }
      />
      <SegmentedRow
        icon="color-palette"
        label="Theme"
        options={THEME_OPTIONS}
        chosen={settings.theme}
        onChoose={theme => dispatch(saveSettings({theme}))}
      />
      <LinkRow
        icon="body"
        label="Height"
        value={
          settings.heightCm === null
            ? 'Not set'
            : heightText(settings.heightCm, notation)
        }
        onPress={() => navigation.navigate('Height')}
      />
    </RowGroup>
  );
};

export default DisplayRows;
