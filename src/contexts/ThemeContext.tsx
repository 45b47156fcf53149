import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
} from 'react';
import {StatusBar} from 'react-native';
import {useAppSelector} from '../store/hooks';
import {PALETTES, type Palette} from '../theme/palettes';
import {useDevice} from './DeviceContext';

const ThemeContext = createContext(PALETTES.light);

export const ThemeProvider = ({children}: PropsWithChildren) => {
  const palette = useAppSelector(state => PALETTES[state.settings.theme]);
  const {matchSystemViewsTo} = useDevice();
  useEffect(() => {
    matchSystemViewsTo(palette.isDark ? 'dark' : 'light');
  }, [matchSystemViewsTo, palette]);

  return (
    <ThemeContext value={palette}>
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
};

export const usePalette = (): Palette => useContext(ThemeContext);
