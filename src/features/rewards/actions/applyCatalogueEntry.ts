import type { AppContext } from '../../../db/appContext';
import { getToday } from '../../../device/clock';
import type { IsoDate } from '../../../model/dates';
import { createId } from '../../../model/identifiers';
import { UserError } from '../../../model/userError';
import { getCardRecord, updateCard } from '../../cards/actions/updateCard';
import { listCardRules } from '../queries/listRewardCards';
import { applyEntryTerms, findCatalogueEntry } from '../rules/catalogue';

/** Replaces the card's terms and rules with those of a product. Custom rules stay. */
export async function applyCatalogueEntry(
  { database }: AppContext,
  { cardId, catalogueId }: { cardId: string; catalogueId: string },
): Promise<void> {
  const entry = findCatalogueEntry(catalogueId);
  if (!entry) throw new Error(`catalogueId "${catalogueId}" is not in the catalogue`);
  await database.write(async (writer) => {
    await updateCard(writer, cardId, applyEntryTerms(await getCardRecord(writer, cardId), entry));
    const replacedRules = (await listCardRules(writer, cardId)).filter(({ isCustom }) => !isCustom);
    await writer.removeRecords(
      'rewardRules',
      replacedRules.map(({ id }) => id),
    );
    await writer.insertRecords(
      'rewardRules',
      entry.rules.map((rule) => ({ ...rule, id: createId(), cardId, isCustom: false })),
    );
  });
}

export async function setAnniversary(
  { database, device }: AppContext,
  { cardId, anniversary }: { cardId: string; anniversary: IsoDate },
): Promise<void> {
  if (anniversary > getToday(device.clock)) throw new UserError('This date is in the future');
  await database.write((writer) => updateCard(writer, cardId, { anniversary }));
}
