export type PermissionName = 'sms' | 'notifications';

/** `blocked` means that the system shows no further prompt, so only its settings can grant it. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  isGranted: (name: PermissionName) => Promise<boolean>;
  requestPermission: (name: PermissionName) => Promise<PermissionResult>;
  openSystemSettings: () => Promise<void>;
}
