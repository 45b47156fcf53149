import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Platform, StyleSheet, View, type ViewProps} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import {TABS, type Navigation, type Tab} from '../../routes';
import {CORNER, GUTTER, READABLE_WIDTH, ROUND, SHADOW} from '../../theme/sizes';
import {PINNED_GROWTH} from '../../theme/typography';
import AppText from '../AppText';
import Tappable from '../forms/Tappable';
import Icon from '../Icon';

type FloatingTabsProps = Pick<ViewProps, 'onLayout'> & {chosen: Tab};

const ICONS = {
  Home: 'home',
  History: 'analytics',
  Photos: 'images',
  Settings: 'settings',
} as const;

/** VoiceOver has no tab role, and would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const FloatingTabs = ({chosen, onLayout}: FloatingTabsProps) => {
  const palette = usePalette();
  const navigation = useNavigation<Navigation>();

  // Home stays at the bottom of the stack, so Android's back button leads there.
  const open = (tab: Tab): void => {
    const [{key, name, params}] = navigation.getState().routes;
    const home = {key, name, params};
    navigation.reset({routes: tab === 'Home' ? [home] : [home, {name: tab}]});
  };

  return (
    <View onLayout={onLayout} style={styles.margins}>
      <View role="tablist" style={[styles.bar, {backgroundColor: palette.bar}]}>
        {TABS.map(tab => (
          <Tappable
            key={tab}
            role={TAB_ROLE}
            aria-selected={tab === chosen}
            onPress={() => tab !== chosen && open(tab)}
            style={styles.tab}>
            {tab === chosen ? (
              <View style={[styles.disc, {backgroundColor: palette.card}]}>
                <Icon name={ICONS[tab]} />
              </View>
            ) : (
              <View style={styles.disc}>
                <Icon name={`${ICONS[tab]}-outline`} color="text" />
              </View>
            )}
            <AppText type="tag" maxFontSizeMultiplier={PINNED_GROWTH}>
              {tab}
            </AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  margins: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER / 2,
    paddingBottom: 8,
  },
  bar: {
    flexDirection: 'row',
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

export default memo(FloatingTabs);
