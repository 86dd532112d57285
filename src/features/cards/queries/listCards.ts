import { sortBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { Account } from '../../../model/records/account';
import { UserError } from '../../../model/userError';
import { resolveCard, type ResolvedCard } from '../rules/resolveCard';
import { listStatementNotices } from './listStatementNotices';

// Enough to reach the last statement past the reminders that followed it.
const INFERENCE_NOTICE_COUNT = 12;

async function loadCard(reader: Reader, account: Account): Promise<ResolvedCard> {
  // One cached query serves every card.
  const storedCards = await reader.findRecords('cards');
  const storedCard = storedCards.find(({ id }) => id === account.id) ?? null;
  const notices = await listStatementNotices(reader, account.id, INFERENCE_NOTICE_COUNT);
  return resolveCard(account, storedCard, notices);
}

/** Every card account that is not archived, by name. */
export async function listCards(reader: Reader): Promise<ResolvedCard[]> {
  const accounts = await reader.findRecords('accounts');
  const cardAccounts = accounts.filter(({ type, isArchived }) => type === 'card' && !isArchived);
  return Promise.all(sortBy(cardAccounts, ['name']).map((account) => loadCard(reader, account)));
}

/** Returns an archived card too, and null when `cardId` is not the id of a card account. */
export async function getCard(reader: Reader, cardId: string): Promise<ResolvedCard | null> {
  const account = await reader.getById('accounts', cardId);
  return account?.type === 'card' ? loadCard(reader, account) : null;
}

export async function getRequiredCard(reader: Reader, cardId: string): Promise<ResolvedCard> {
  const card = await getCard(reader, cardId);
  if (!card) throw new UserError('This card no longer exists.');
  return card;
}
