import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type Routes = {
  /** Here and below, a `goalId` can be that of a kept weight. This one is shown beside the list on a tablet. */
  Home: {goalId: string} | undefined;
  History: undefined;
  Photos: {isFromGoal: true} | undefined;
  Settings: undefined;
  UnreadableData: undefined;
  Measurements: undefined;
  MeasurementEditor: {setId: string} | undefined;
  Height: undefined;
  Health: undefined;
  Reminders: undefined;
  LockSettings: undefined;
  ChangeLock: {
    changes: {
      lockMode?: 'off' | 'pin' | 'password';
      photoLock?: boolean;
      biometricEnabled?: boolean;
    };
    /** Has the user choose a new secret of this kind. */
    newKind?: 'pin' | 'password';
  };
  AboutPrivacy: undefined;
  Backup: undefined;
  Restore: undefined;
  WeightFiles: undefined;
  ImportWeights: undefined;
  PhotoView: {photoId: string};
  PhotoDate: {photoIds: string[]};
  BeforeAfter: {photoIds: string[]};
  GoalDetail: {goalId: string};
  GoalEditor:
    | {
        goalId?: string;
        /** A date to propose in place of the goal's own. */
        targetDate?: number | null;
        /** Re-plans an ended goal from today. */
        keepsGoing?: true;
        /** Fills in a new goal that leads back to this kept weight. */
        backToId?: string;
      }
    | undefined;
  Milestones: {goalId: string};
  TakeBreak: {goalId: string};
  /** Logs in a goal's unit, logs on a past day, or edits a weigh-in. */
  LogWeight: {goalId?: string; day?: number; weighInId?: string} | undefined;
};

/** The screens that the photo lock guards. Backup and Restore would lead round it. */
export const VAULT_ROUTES: (keyof Routes)[] = [
  'Photos',
  'PhotoView',
  'PhotoDate',
  'BeforeAfter',
  'Backup',
  'Restore',
];

export const TABS = ['Home', 'History', 'Photos', 'Settings'] as const;
export type Tab = (typeof TABS)[number];

export type Navigation = NativeStackNavigationProp<Routes>;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
