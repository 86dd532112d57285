import type { Alert } from '../../../../../model/alert';
import { toPaise } from '../../../../../model/money';
import type { Movement } from '../movement/findMovement';
import type { ParsedMessage } from '../parseMessage';
import { isRupees } from '../spans/figures';
import { createTagSet, hasTag } from '../tokens/token';
import { createAccountHint, findOwnAccount } from './accountHint';
import { findDueDate } from './findDueDate';
import { findMerchant } from './findMerchant';

const OBJECTIONS = createTagSet('failure', 'request', 'offer', 'hold', 'conversion');

/** Reads a bank's notice that it will debit an automatic payment. */
export function readMandate(message: ParsedMessage, { amount, range }: Movement): Alert | null {
  const lead = message.tokens.slice(0, range.end);
  const isUpcoming = hasTag(lead, 'future') || hasTag(lead, 'due');
  if (!isUpcoming || !isRupees(amount) || lead.some(({ tag }) => OBJECTIONS.has(tag))) return null;
  if (
    lead.some(({ tag, term }) => tag === 'noun' && (term?.chargeType ?? term?.kind) !== undefined)
  )
    return null;

  const dueDate = findDueDate(message);
  const isDebit = lead.some(({ tag, term }) => tag === 'verb' && term?.direction === 'debit');
  const isInstalment =
    dueDate !== null && lead.some(({ text }) => /^(?:emi|sip|debit|install?ment)$/.test(text));
  if (!isDebit && !isInstalment && !hasTag(message.tokens, 'mandate')) return null;

  return {
    kind: 'mandate',
    account: createAccountHint(message, findOwnAccount(message, 'debit')),
    merchant: findMerchant(message, 'debit', range),
    amount: toPaise(amount.money.hundredths),
    dueDate,
  };
}
