import { orderBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { IsoDate } from '../../../model/dates';
import { auditCard, type Flag } from '../rules/flags';
import { loadAuditInputs } from './loadAuditInputs';

/** The flags of every card, newest first. */
export async function listFlags(reader: Reader, today: IsoDate): Promise<Flag[]> {
  const decisions = await reader.findRecords('feeFlags');
  const decisionsById = new Map(decisions.map((decision) => [decision.id, decision]));
  const claimedIds = new Set(
    decisions
      .filter(({ status }) => status !== 'open' && status !== 'dismissed')
      .map(({ id }) => id),
  );
  const inputs = await loadAuditInputs(reader, today);
  const flags = inputs.flatMap((input) => auditCard({ ...input, claimedIds }, decisionsById));
  return orderBy(flags, [({ charge }) => charge.date], ['desc']);
}
