import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {usePalette} from '../contexts/ThemeContext';
import type {Routes} from '../routes';
import AboutPrivacy from '../screens/AboutPrivacy';
import Backup from '../screens/Backup/Backup';
import Restore from '../screens/Backup/Restore';
import GoalDetail from '../screens/GoalDetail/GoalDetail';
import GoalEditor from '../screens/GoalEditor/GoalEditor';
import Health from '../screens/Health/Health';
import Height from '../screens/Height';
import History from '../screens/History/History';
import Home from '../screens/Home/Home';
import ChangeLock from '../screens/LockSettings/ChangeLock';
import LockSettings from '../screens/LockSettings/LockSettings';
import LogWeight from '../screens/LogWeight/LogWeight';
import MeasurementEditor from '../screens/Measurements/MeasurementEditor';
import Measurements from '../screens/Measurements/Measurements';
import Milestones from '../screens/Milestones';
import BeforeAfter from '../screens/Photos/BeforeAfter/BeforeAfter';
import PhotoDate from '../screens/Photos/PhotoDate';
import Photos from '../screens/Photos/Photos';
import PhotoView from '../screens/Photos/PhotoView';
import Reminders from '../screens/Reminders/Reminders';
import Settings from '../screens/Settings/Settings';
import TakeBreak from '../screens/TakeBreak/TakeBreak';
import UnreadableData from '../screens/UnreadableData';
import ImportWeights from '../screens/WeightFiles/ImportWeights';
import WeightFiles from '../screens/WeightFiles/WeightFiles';
import {useAppSelector} from '../store/hooks';
import ScreenFrame from './ScreenFrame';
import {useReminderTap} from './useReminderTap';

const {Navigator, Group, Screen} = createNativeStackNavigator<Routes>();

const TAB = {animation: 'none', gestureEnabled: false} as const;
/** Not a modal, since iOS can't open a picker while a modal is still sliding in. */
const FULL_SHEET = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
} as const;
const SHEET = {presentation: 'modal', animation: 'slide_from_bottom'} as const;

const framed = ({children}: {children: ReactElement}) => (
  <ScreenFrame>{children}</ScreenFrame>
);

const Stack = () => {
  const palette = usePalette();
  const isUnreadable = useAppSelector(
    ({session}) => session.data === 'unreadable',
  );
  const navigation = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  useReminderTap(navigation, isReady);

  const theme = {
    ...DefaultTheme,
    dark: palette.isDark,
    colors: {...DefaultTheme.colors, background: palette.backdropStart},
  };
  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setIsReady(true)}
      theme={theme}>
      <Navigator screenOptions={{headerShown: false}} screenLayout={framed}>
        {isUnreadable ? (
          <Screen name="UnreadableData" component={UnreadableData} />
        ) : (
          <Group screenOptions={TAB}>
            <Screen name="Home" component={Home} />
            <Screen name="History" component={History} />
            <Screen name="Photos" component={Photos} />
            <Screen name="Settings" component={Settings} />
          </Group>
        )}
        <Screen name="GoalDetail" component={GoalDetail} />
        <Screen name="Milestones" component={Milestones} />
        <Screen name="Measurements" component={Measurements} />
        <Screen name="Health" component={Health} />
        <Screen name="Reminders" component={Reminders} />
        <Screen name="LockSettings" component={LockSettings} />
        <Screen name="AboutPrivacy" component={AboutPrivacy} />
        <Screen name="WeightFiles" component={WeightFiles} />
        <Group screenOptions={FULL_SHEET}>
          <Screen name="ImportWeights" component={ImportWeights} />
          <Screen name="Backup" component={Backup} />
          <Screen name="Restore" component={Restore} />
          <Screen name="PhotoView" component={PhotoView} />
          <Screen name="PhotoDate" component={PhotoDate} />
          <Screen name="BeforeAfter" component={BeforeAfter} />
        </Group>
        <Group screenOptions={SHEET}>
          <Screen name="ChangeLock" component={ChangeLock} />
          <Screen name="GoalEditor" component={GoalEditor} />
          <Screen name="TakeBreak" component={TakeBreak} />
          <Screen name="MeasurementEditor" component={MeasurementEditor} />
          <Screen name="Height" component={Height} />
          <Screen name="LogWeight" component={LogWeight} />
        </Group>
      </Navigator>
    </NavigationContainer>
  );
};

export default Stack;
