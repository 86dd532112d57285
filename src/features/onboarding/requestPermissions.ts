import type { AppContext } from '../../db/appContext';
import { publishAllowedHeaders } from '../sms/capture/captureConfig';

/** Asks for SMS where the phone offers it, then for notifications. */
export async function requestPermissions(context: AppContext): Promise<{ canReadSms: boolean }> {
  const { permissions, sms } = context.device;
  // Capture must work from the grant on, even if the user leaves before onboarding ends.
  await publishAllowedHeaders(context);
  const canReadSms = sms.isSupported && (await permissions.requestPermission('sms')) === 'granted';
  await permissions.requestPermission('notifications');
  return { canReadSms };
}
