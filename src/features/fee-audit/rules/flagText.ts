import { formatDate } from '../../../model/dateFormats';
import type { IsoDate } from '../../../model/dates';
import { CHARGE_LABELS } from '../../ledger/data/wordings';
import type { Finding } from './finding';
import type { Flag } from './flags';
import { getFollowUpDates, OMBUDSMAN_SITE } from './followUp';

export function getChargeName({ kind, amount }: Finding): string {
  return amount === 0 ? 'GST on fuel surcharge' : CHARGE_LABELS[kind].label;
}

export function describeEscalation(sentOn: IsoDate): string {
  const deadline = formatDate(getFollowUpDates(sentOn).ombudsmanDeadline);
  return `If the bank has refused or not replied, complain to the RBI Ombudsman at ${OMBUDSMAN_SITE} by ${deadline}. It is free.`;
}

/** What happens next, or what ended the flag. Empty when the status says it all. */
export function describeProgress(flag: Flag, today: IsoDate): string {
  const { status, outcome, reversedOn, watchUntil, decision } = flag;
  if (reversedOn) return `Credited on ${formatDate(reversedOn)}.`;
  if (status === 'watching' && watchUntil) {
    return `It becomes a claim if no credit comes by ${formatDate(watchUntil)}.`;
  }
  // A request for goodwill is not a complaint, so it has no deadline or escalation.
  if (outcome === 'disclosed') return '';
  if (status === 'drafted') return 'Mark it sent once the email has gone, to get a reminder.';
  if (status !== 'sent' || !decision.sentOn) return '';
  const { replyDate } = getFollowUpDates(decision.sentOn);
  return today < replyDate
    ? `The bank has until ${formatDate(replyDate)} to reply.`
    : describeEscalation(decision.sentOn);
}
