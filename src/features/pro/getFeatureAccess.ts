import type { Reader } from '../../db/reader';
import { getSettings } from '../../db/settings';
import { resolveFeatureAccess, type FeatureAccess } from './rules/proFeatures';

export async function getFeatureAccess(reader: Reader): Promise<FeatureAccess> {
  return resolveFeatureAccess(await getSettings(reader, 'entitlement'));
}
