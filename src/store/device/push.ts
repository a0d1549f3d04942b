import {
  AuthorizationStatus,
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  hasPermission,
  onNotificationOpenedApp,
  onTokenRefresh,
  registerDeviceForRemoteMessages,
  requestPermission,
} from '@react-native-firebase/messaging';
import { PermissionsAndroid, Platform } from 'react-native';
import { getUniqueId } from 'react-native-device-info';
import type { Input } from '../../../contract/routes';

export type PushPermission = 'granted' | 'denied' | 'undecided';

export interface Push {
  permission: () => Promise<PushPermission>;
  ask: () => Promise<unknown>;
  deviceId: () => Promise<string>;
  device: () => Promise<Input<'PUT /devices'>>;
  deleteToken: () => Promise<void>;
  onNewToken: (listener: () => void) => () => void;
  /** Also fires for the tap that launched the app. */
  onTapped: (listener: () => void) => () => void;
}

export const push: Push = {
  async permission() {
    const status = await hasPermission(getMessaging());
    if (status === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
    return status === AuthorizationStatus.DENIED ? 'denied' : 'granted';
  },

  async ask() {
    if (Platform.OS !== 'android') return requestPermission(getMessaging());
    // Firebase's own request asks nothing on Android. Before Android 13 there is nothing to ask.
    return Platform.Version >= 33 && PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  },

  deviceId: getUniqueId,

  async device() {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    if (platform === 'ios') await registerDeviceForRemoteMessages(getMessaging());
    return { id: await getUniqueId(), pushToken: await getToken(getMessaging()), platform };
  },

  deleteToken: () => deleteToken(getMessaging()),

  onNewToken: listener => onTokenRefresh(getMessaging(), listener),

  onTapped(listener) {
    void getInitialNotification(getMessaging()).then(tapped => tapped && listener());
    return onNotificationOpenedApp(getMessaging(), listener);
  },
};
