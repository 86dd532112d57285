import type { Alert } from '../../../../../model/alert';
import { toPaise } from '../../../../../model/money';
import { listAmountNouns, type Movement } from '../movement/findMovement';
import type { ParsedMessage } from '../parseMessage';
import { isRupees } from '../spans/figures';
import { hasTag, TagSet } from '../tokens/token';
import { createAccountHint, findOwnAccount } from './accountHint';
import { findDueDate } from './findDueDate';
import { findMerchant } from './findMerchant';

const EXCLUDING_CUES = new TagSet('failure', 'not', 'request', 'offer', 'hold', 'conversion');
const INSTALMENT_WORDS = ['emi', 'sip', 'debit', 'instalment', 'installment'];

/** Reads a bank's notice that it will debit an automatic payment. */
export function readMandate(message: ParsedMessage, movement: Movement): Alert | null {
  const { amount, keywords } = movement;
  const upcoming = keywords.find(({ tag }) => tag === 'future' || tag === 'due');
  if (
    upcoming === undefined ||
    !isRupees(amount) ||
    keywords.some((token) => EXCLUDING_CUES.has(token))
  )
    return null;
  if (listAmountNouns(movement).some(({ meaning }) => meaning.chargeType ?? meaning.kind))
    return null;

  const dueDate = findDueDate(message);
  const isDebit = keywords.some(
    ({ tag, meaning, start }) =>
      tag === 'verb' && meaning.direction === 'debit' && start > upcoming.start,
  );
  const isInstalment =
    dueDate !== null && keywords.some(({ text }) => INSTALMENT_WORDS.includes(text));
  if (!isDebit && !isInstalment && !hasTag(message.keywords, 'mandate')) return null;

  return {
    kind: 'mandate',
    account: createAccountHint(message, findOwnAccount(message, 'debit')),
    merchant: findMerchant(message, movement, 'debit'),
    amount: toPaise(amount.money.hundredths),
    dueDate,
  };
}
