import type { AppContext } from '../../../db/appContext';
import { createId } from '../../../model/identifiers';
import type { LoungeVisit } from '../../../model/records/lounge';
import { getCardRecord, updateCard } from './updateCard';

export function logLoungeVisit(
  { database }: AppContext,
  cardId: string,
  visit: Omit<LoungeVisit, 'id'>,
): Promise<void> {
  return database.write(async (writer) => {
    const { loungeVisits } = await getCardRecord(writer, cardId);
    await updateCard(writer, cardId, {
      loungeVisits: [...loungeVisits, { ...visit, id: createId() }],
    });
  });
}

/** Resolves to `visit`, which `logLoungeVisit` takes to undo the removal. */
export function removeLoungeVisit(
  { database }: AppContext,
  cardId: string,
  visit: LoungeVisit,
): Promise<LoungeVisit> {
  return database.write(async (writer) => {
    const { loungeVisits } = await getCardRecord(writer, cardId);
    await updateCard(writer, cardId, {
      loungeVisits: loungeVisits.filter(({ id }) => id !== visit.id),
    });
    return visit;
  });
}
