import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type Routes = {
  /** `goalId` is the goal shown beside the list on a tablet. */
  Home: {goalId: string} | undefined;
  History: undefined;
  Settings: undefined;
  UnreadableData: undefined;
  Health: undefined;
  GoalDetail: {goalId: string};
  GoalEditor: {goalId: string} | undefined;
  /** Logs in a goal's unit, logs on a past day, or edits a weigh-in. */
  LogWeight: {goalId?: string; day?: number; weighInId?: string} | undefined;
};

export type Tab = 'Home' | 'History' | 'Settings';

export type Navigation = NativeStackNavigationProp<Routes>;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
