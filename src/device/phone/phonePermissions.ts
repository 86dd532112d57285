import { Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';
import notifee, { AuthorizationStatus } from 'react-native-notify-kit';

import type { PermissionResult, Permissions } from '../permissions';

const SMS_PERMISSIONS: Permission[] = [
  'android.permission.READ_SMS',
  'android.permission.RECEIVE_SMS',
];

async function isSmsGranted(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const results = await Promise.all(SMS_PERMISSIONS.map((name) => PermissionsAndroid.check(name)));
  return results.every(Boolean);
}

async function areNotificationsGranted(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function requestAndroidPermissions(names: Permission[]): Promise<PermissionResult> {
  const results = Object.values(await PermissionsAndroid.requestMultiple(names));
  if (results.every((result) => result === 'granted')) return 'granted';
  return results.includes('never_ask_again') ? 'blocked' : 'denied';
}

async function requestSms(): Promise<PermissionResult> {
  return Platform.OS === 'android' ? requestAndroidPermissions(SMS_PERMISSIONS) : 'blocked';
}

async function requestNotifications(): Promise<PermissionResult> {
  if (Platform.OS === 'android' && Platform.Version >= 33) {
    return requestAndroidPermissions(['android.permission.POST_NOTIFICATIONS']);
  }
  // iOS prompts only once and earlier Android never does, so a refusal needs the settings.
  await notifee.requestPermission();
  return (await areNotificationsGranted()) ? 'granted' : 'blocked';
}

export const phonePermissions: Permissions = {
  isGranted: (name) => (name === 'sms' ? isSmsGranted() : areNotificationsGranted()),
  requestPermission: (name) => (name === 'sms' ? requestSms() : requestNotifications()),
  openSystemSettings: () => Linking.openSettings(),
};
