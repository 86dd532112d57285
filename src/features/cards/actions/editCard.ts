import type { AppContext } from '../../../db/appContext';
import { getRequiredCard } from '../queries/listCards';
import { listLimitPartners } from '../rules/limitUsage';
import { updateCard, type CardChanges } from './updateCard';

export type CardEdit = CardChanges & { name?: string };

/** A new `limit` also applies to the cards that share it. */
export function editCard({ database }: AppContext, cardId: string, edit: CardEdit): Promise<void> {
  const { name, ...changes } = edit;
  return database.write(async (writer) => {
    const card = await getRequiredCard(writer, cardId);
    if (name) await writer.upsertRecords('accounts', [{ ...card.account, name }]);
    await updateCard(writer, cardId, changes);
    if (changes.limit === undefined) return;
    for (const partner of listLimitPartners(card, await writer.findRecords('cards'))) {
      await updateCard(writer, partner.id, { limit: changes.limit });
    }
  });
}
