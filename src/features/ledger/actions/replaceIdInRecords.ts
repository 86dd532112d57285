import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '../../../db/collections';
import type { Writer } from '../../../db/writer';

const LEDGER_COLLECTIONS: readonly CollectionName[] = ['accounts', 'transactions'];

/**
 * Replaces `oldId` with `newId` in the records of every other feature, whose fields the ledger
 * does not know. Ids are random, so no other text contains one. A record whose own id changes is
 * dropped when a record with the new id exists.
 */
export async function replaceIdInRecords(
  writer: Writer,
  { oldId, newId }: { oldId: string; newId: string },
  collections = COLLECTION_NAMES.filter((name) => !LEDGER_COLLECTIONS.includes(name)),
): Promise<void> {
  for (const name of collections) {
    const replacements: RecordOf<CollectionName>[] = [];
    for (const record of await writer.selectRecords(name, 'WHERE instr(data, ?)', [oldId])) {
      const replacement = JSON.parse(
        JSON.stringify(record).replaceAll(oldId, newId),
      ) as typeof record;
      if (replacement.id !== record.id) {
        await writer.removeRecords(name, [record.id]);
        if (await writer.getById(name, replacement.id)) continue;
      }
      replacements.push(replacement);
    }
    await writer.upsertRecords(name, replacements);
  }
}
