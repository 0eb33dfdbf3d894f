import type { NavigatorScreenParams } from '@react-navigation/native';

import type { DatingMethod } from 'src/domain/dating';
import type { JourneyView } from 'src/screens/journey/JourneyScreen';

export type TabParamList = {
  Home: undefined;
  Journey: { view: JourneyView };
  Kicks: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  DatingMethod: undefined;
  DatingForm: { method: DatingMethod };
  DatingExplanation: undefined;
  WeekDetail: { week: number };
  DateLookup: undefined;
  KickSession: { sessionId: string; isSummary: boolean };
  Contractions: undefined;
  WhenToCall: undefined;
  Settings: undefined;
  Contact: undefined;
  Birth: undefined;
  StopTracking: undefined;
  WidgetHelp: undefined;
  Backup: undefined;
  AboutGuide: undefined;
};

// Types useNavigation() in screens, which may not import from this directory.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParamList {}
  }
}
