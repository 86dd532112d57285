import type { AppContext } from '../../db/appContext';
import { updateSettings } from '../../db/settings';

export function completeOnboarding({ database }: AppContext): Promise<void> {
  return database.write((writer) => updateSettings(writer, 'onboarding', { isComplete: true }));
}
