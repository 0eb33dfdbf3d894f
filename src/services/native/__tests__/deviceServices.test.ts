import AsyncStorage from '@react-native-async-storage/async-storage';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, Linking, Platform } from 'react-native';

import { deviceServices } from 'src/services/native/deviceServices';
import { DialogDatePicker } from 'src/services/native/DialogDatePicker';
import { InlineDatePicker } from 'src/services/native/InlineDatePicker';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');

describe('deviceServices', () => {
  it('stores values in AsyncStorage', async () => {
    await deviceServices.storage.setItem('key', 'value');
    await expect(AsyncStorage.getItem('key')).resolves.toBe('value');
  });

  it('uses the date picker of the platform', () => {
    expect(deviceServices.DatePicker).toBe(
      Platform.select({ ios: InlineDatePicker, android: DialogDatePicker }),
    );
  });

  it('creates ids with expo-crypto', () => {
    expect(deviceServices.createId()).toBe('native-uuid');
  });

  it('reports a semantic app version', () => {
    expect(deviceServices.appVersion).toMatch(/^\d+\.\d+\.\d+$/);
  });

  it('plays a haptic impact', async () => {
    await deviceServices.playHaptic();
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['activates', true, activateKeepAwakeAsync],
    ['deactivates', false, deactivateKeepAwake],
  ])('%s a keep-awake tag when isActive is %s', async (_action, isActive, nativeFunction) => {
    await deviceServices.setKeepAwake('timer', isActive);
    expect(nativeFunction).toHaveBeenCalledWith('timer');
  });

  it.each([
    ['dark', 'dark'],
    ['light', 'light'],
    ['system', 'unspecified'],
  ])('maps the theme "%s" to the native color scheme "%s"', (theme, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
    deviceServices.setSystemTheme(theme);
    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });

  it('rejects when no app handles a URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No handler'));
    await expect(deviceServices.openUrl('tel:02079460000')).rejects.toThrow('No handler');
  });
});
