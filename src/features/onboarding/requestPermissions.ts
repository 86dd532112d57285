import type { AppContext } from '../../db/appContext';

/** Asks for SMS where the phone offers it, then for notifications. */
export async function requestPermissions({ device }: AppContext): Promise<{ canReadSms: boolean }> {
  const { permissions, sms } = device;
  const canReadSms = sms.isSupported && (await permissions.requestPermission('sms')) === 'granted';
  await permissions.requestPermission('notifications');
  return { canReadSms };
}
