import type { Reader } from '../../db/reader';
import { getSettings } from '../../db/settings';
import { getFeatureAccess } from '../pro/getFeatureAccess';
import { isThemeLocked, type ThemeChoice } from './rules/themes';

/** A premium theme stays stored when Pro lapses, so it returns with Pro. */
export async function getActiveTheme(reader: Reader): Promise<ThemeChoice> {
  const { theme } = await getSettings(reader, 'appearance');
  return isThemeLocked(theme, await getFeatureAccess(reader)) ? 'dark' : theme;
}
