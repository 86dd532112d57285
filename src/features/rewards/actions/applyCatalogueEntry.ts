import type { AppContext } from '../../../db/appContext';
import { getToday } from '../../../device/clock';
import type { IsoDate } from '../../../model/dates';
import { UserError } from '../../../model/userError';
import { getCardRecord, updateCard } from '../../cards/actions/updateCard';
import { applyEntryTerms, findCatalogueEntry } from '../rules/catalogue';
import { replaceProductRules } from './rewardRules';

/** Replaces the card's terms and rules with those of a product. Custom rules stay. */
export async function applyCatalogueEntry(
  { database }: AppContext,
  { cardId, catalogueId }: { cardId: string; catalogueId: string },
): Promise<void> {
  const entry = findCatalogueEntry(catalogueId);
  if (!entry) throw new Error(`catalogueId "${catalogueId}" is not in the catalogue`);
  await database.write(async (writer) => {
    await updateCard(writer, cardId, applyEntryTerms(await getCardRecord(writer, cardId), entry));
    await replaceProductRules(writer, cardId, entry.rules);
  });
}

export async function setAnniversary(
  { database, device }: AppContext,
  { cardId, anniversary }: { cardId: string; anniversary: IsoDate },
): Promise<void> {
  if (anniversary > getToday(device.clock)) throw new UserError('This date is in the future');
  await database.write((writer) => updateCard(writer, cardId, { anniversary }));
}
