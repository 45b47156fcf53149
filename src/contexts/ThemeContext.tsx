import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useAppSelector} from '../store/hooks';
import {PALETTES, type Palette} from '../theme/palettes';
import {useDevice} from './DeviceContext';

const ThemeContext = createContext(PALETTES.light);

export const ThemeProvider = ({children}: PropsWithChildren) => {
  const theme = useAppSelector(state => state.settings.theme);
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[theme === 'system' ? phoneScheme : theme];
  const {matchSystemViewsTo} = useDevice();
  useEffect(() => {
    matchSystemViewsTo(theme === 'pink' ? 'light' : theme);
  }, [matchSystemViewsTo, theme]);

  return (
    <ThemeContext value={palette}>
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
};

export const usePalette = (): Palette => useContext(ThemeContext);
