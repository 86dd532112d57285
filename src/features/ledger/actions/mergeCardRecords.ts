import { isEqual, union } from 'es-toolkit';

import type { Writer } from '../../../db/writer';
import type { Account } from '../../../model/records/account';
import { createDefaultCard, type Card } from '../../../model/records/card';

/** Marking a bill paid or setting points also creates a card's record, with no term in it. */
function hasTerms(card: Card): boolean {
  const rewardProgram = { ...card.rewardProgram, pointsSnapshotAt: null };
  const terms = { ...card, paidStatementDates: [], loungeVisits: [], rewardProgram };
  return !isEqual(terms, createDefaultCard(card.id));
}

function getSnapshotTime({ rewardProgram }: Card): number {
  return rewardProgram.pointsSnapshotAt ?? 0;
}

async function removeByCardId(
  writer: Writer,
  collection: 'rewardRules' | 'pointsLots',
  cardId: string,
): Promise<void> {
  const records = await writer.selectRecords(collection, 'WHERE cardId = ?', [cardId]);
  await writer.removeRecords(
    collection,
    records.map(({ id }) => id),
  );
}

/**
 * Leaves the two accounts one set of terms and one points balance. The caller then moves the
 * source's remaining records to `target`.
 */
export async function mergeCardRecords(
  writer: Writer,
  sourceId: string,
  target: Account,
): Promise<void> {
  if (target.type !== 'card') {
    await writer.removeRecords('cards', [sourceId]);
    await removeByCardId(writer, 'rewardRules', sourceId);
    await removeByCardId(writer, 'pointsLots', sourceId);
    return;
  }
  const sourceCard = await writer.getById('cards', sourceId);
  const targetCard = await writer.getById('cards', target.id);
  if (!sourceCard || !targetCard) return;

  const terms = hasTerms(targetCard) ? targetCard : sourceCard;
  if (terms === targetCard) await removeByCardId(writer, 'rewardRules', sourceId);

  // Each snapshot is the whole balance of the same card, so their sum would count points twice.
  const isSourceNewer = getSnapshotTime(sourceCard) > getSnapshotTime(targetCard);
  const { pointsSnapshotAt } = (isSourceNewer ? sourceCard : targetCard).rewardProgram;
  await removeByCardId(writer, 'pointsLots', isSourceNewer ? target.id : sourceId);

  await writer.removeRecords('cards', [sourceId]);
  await writer.upsertRecords('cards', [
    {
      ...terms,
      id: target.id,
      paidStatementDates: union(sourceCard.paidStatementDates, targetCard.paidStatementDates),
      loungeVisits: [...sourceCard.loungeVisits, ...targetCard.loungeVisits],
      rewardProgram: { ...terms.rewardProgram, pointsSnapshotAt },
    },
  ]);
}
