import type { AppContext } from '../../db/appContext';
import { updateSettings } from '../../db/settings';
import { UserError } from '../../model/userError';
import { getFeatureAccess } from '../pro/getFeatureAccess';
import { isThemeLocked, type ThemeChoice } from './rules/themes';

export function setTheme({ database }: AppContext, theme: ThemeChoice): Promise<void> {
  return database.write(async (writer) => {
    if (isThemeLocked(theme, await getFeatureAccess(writer))) {
      throw new UserError('This theme comes with Pro.');
    }
    await updateSettings(writer, 'appearance', { theme });
  });
}
