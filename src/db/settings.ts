import { DEFAULT_SETTINGS, type Settings } from '../model/settings/settings';
import type { Reader } from './reader';
import type { Writer } from './writer';

export async function getSettings<Section extends keyof Settings>(
  reader: Reader,
  section: Section,
): Promise<Settings[Section]> {
  const stored = (await reader.getById('settings', section)) as Settings[Section] | null;
  return stored ?? DEFAULT_SETTINGS[section];
}

export async function updateSettings<Section extends keyof Settings>(
  writer: Writer,
  section: Section,
  changes: Partial<Omit<Settings[Section], 'id'>>,
): Promise<void> {
  const settings = await getSettings(writer, section);
  await writer.upsertRecords('settings', [{ ...settings, ...changes }]);
}
