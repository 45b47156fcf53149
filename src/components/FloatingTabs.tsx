import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import type {Navigation, Tab} from '../routes';
import {CORNER, GUTTER, ROUND, SHADOW} from '../theme/sizes';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

type FloatingTabsProps = {chosen: Tab};

const TABS = [
  {tab: 'Home', icon: 'home'},
  {tab: 'History', icon: 'analytics'},
  {tab: 'Photos', icon: 'images'},
  {tab: 'Settings', icon: 'settings'},
] as const;

const FloatingTabs = ({chosen}: FloatingTabsProps) => {
  const palette = usePalette();
  const navigation = useNavigation<Navigation>();

  // Home stays at the bottom of the stack, so Android's back button leads there.
  const open = (tab: Tab): void => {
    const [{key, name, params}] = navigation.getState().routes;
    const home = {key, name, params};
    navigation.reset({routes: tab === 'Home' ? [home] : [home, {name: tab}]});
  };

  return (
    <View role="tablist" style={[styles.bar, {backgroundColor: palette.bar}]}>
      {TABS.map(({tab, icon}) => (
        <Tappable
          key={tab}
          role="tab"
          aria-selected={tab === chosen}
          onPress={() => tab !== chosen && open(tab)}
          style={styles.tab}>
          {tab === chosen ? (
            <View style={[styles.disc, {backgroundColor: palette.card}]}>
              <Icon name={icon} />
            </View>
          ) : (
            <View style={styles.disc}>
              <Icon name={`${icon}-outline`} color="text" />
            </View>
          )}
          <AppText type="tag" maxFontSizeMultiplier={1.3}>
            {tab}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: -GUTTER / 2,
    borderRadius: CORNER,
    boxShadow: SHADOW,
  },
  tab: {flex: 1, alignItems: 'center', paddingVertical: 6},
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ROUND,
  },
});

export default FloatingTabs;
