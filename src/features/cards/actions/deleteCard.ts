import type { AppContext } from '../../../db/appContext';
import { updateAccount } from '../../ledger/actions/manageAccounts';
import { getRequiredCard } from '../queries/listCards';
import { updateCard } from './updateCard';

/** Archives the card's account, so that its transactions and their rewards stay. */
export function deleteCard({ database, device }: AppContext, cardId: string): Promise<void> {
  return database.write(async (writer) => {
    const { account } = await getRequiredCard(writer, cardId);
    await writer.upsertRecords('accounts', [{ ...account, isArchived: true }]);
    await updateCard(writer, cardId, { deletedAt: device.clock.getNow() });
  });
}

export function restoreCard(context: AppContext, cardId: string): Promise<void> {
  return updateAccount(context, { accountId: cardId, isArchived: false });
}
