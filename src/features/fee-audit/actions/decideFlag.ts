import type { AppContext } from '../../../db/appContext';
import type { FeeFlag } from '../../../model/records/feeFlag';
import { createOpenDecision } from '../rules/flags';

/** Resolves to the previous decision, which undoes the change when passed back. */
export function decideFlag(
  { database }: AppContext,
  changes: Partial<FeeFlag> & Pick<FeeFlag, 'id'>,
): Promise<FeeFlag> {
  return database.write(async (writer) => {
    const previous =
      (await writer.getById('feeFlags', changes.id)) ?? createOpenDecision(changes.id);
    await writer.upsertRecords('feeFlags', [{ ...previous, ...changes }]);
    return previous;
  });
}
