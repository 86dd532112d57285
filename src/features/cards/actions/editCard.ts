import type { AppContext } from '../../../db/appContext';
import { UserError } from '../../../model/userError';
import { getCard } from '../queries/listCards';
import { listLimitPartners } from '../rules/limitUsage';
import { updateCard, type CardChanges } from './updateCard';

export type CardEdit = CardChanges & { name?: string };

/** A new `limit` also applies to the cards that share it. */
export function editCard({ database }: AppContext, cardId: string, edit: CardEdit): Promise<void> {
  const { name, ...changes } = edit;
  return database.write(async (writer) => {
    const card = await getCard(writer, cardId);
    if (!card) throw new UserError('This card no longer exists.');
    if (name) await writer.upsertRecords('accounts', [{ ...card.account, name }]);
    await updateCard(writer, cardId, changes);
    if (changes.limit === undefined) return;
    for (const partner of listLimitPartners(card, await writer.findRecords('cards'))) {
      await updateCard(writer, partner.id, { limit: changes.limit });
    }
  });
}
