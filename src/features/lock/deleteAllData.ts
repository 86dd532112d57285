import type { Session } from '../../db/session';

export async function deleteAllData({ session }: { session: Session }): Promise<void> {
  // With no allowed sender, nothing is captured until onboarding has run again.
  await session.device.sms.setAllowedHeaders([]);
  await session.deleteFilesAndKeys();
  await session.device.notifications.cancelAllNotifications();
}
