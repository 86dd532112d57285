import type { AppContext } from '../../../db/appContext';
import { createId } from '../../../model/identifiers';
import { listCards } from '../queries/listCards';
import { getGroupLimit } from '../rules/limitUsage';
import { updateCard } from './updateCard';

/** Puts the card and `partnerIds` on one limit, the largest of theirs. No partner ends its sharing. */
export function shareLimit(
  { database }: AppContext,
  cardId: string,
  partnerIds: readonly string[],
): Promise<void> {
  return database.write(async (writer) => {
    const group = (await listCards(writer)).filter(
      ({ id }) => id === cardId || partnerIds.includes(id),
    );
    const limitGroupId = group.length > 1 ? createId() : null;
    const limit = getGroupLimit(group);
    for (const { id } of group) await updateCard(writer, id, { limitGroupId, limit });
  });
}
