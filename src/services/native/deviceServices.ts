import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, Linking, Platform } from 'react-native';

import { systemClock } from 'src/services/systemClock';
import type { Services } from 'src/services/types';

import { DialogDatePicker } from './DialogDatePicker';
import { nativeDialogs } from './dialogs';
import { nativeFiles } from './files';
import { InlineDatePicker } from './InlineDatePicker';
import { version } from '../../../package.json';

/** The widget is separate, because importing it requires native modules that Expo Go lacks. */
export const deviceServices: Omit<Services, 'widget'> = {
  storage: AsyncStorage,
  clock: systemClock,
  dialogs: nativeDialogs,
  files: nativeFiles,
  DatePicker: Platform.OS === 'ios' ? InlineDatePicker : DialogDatePicker,
  appVersion: version,
  createId: randomUUID,
  playHaptic: () => impactAsync(ImpactFeedbackStyle.Medium),
  setKeepAwake: (tag, isActive) =>
    isActive ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag),
  setSystemTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  openUrl: url => Linking.openURL(url),
  logError: error => console.warn(error),
};
