import type { TransactionAlert } from '../../../../../model/alert';
import type { Channel } from '../../../../../model/records/transaction';
import type { Movement } from '../movement/findMovement';
import type { ParsedMessage } from '../parseMessage';
import type { Token } from '../tokens/token';
import { findChargeType } from './findChargeType';
import { findCreditKind, findDebitKind, type Payment } from './findStatedKind';

/**
 * The words that may classify the payment: those of its sentences and of the bank's narration, but
 * not those of the payee's name.
 */
function listDescriptors({ first, parties }: ParsedMessage, { lastSentence }: Movement): Token[] {
  const payee = parties.find(
    ({ role }) => role === 'at' || role === 'to' || role === 'from' || role === 'on',
  );
  const descriptors: Token[] = [];
  let narrationSentence = -1;
  for (let token = first; !token.isBoundary; token = token.next) {
    const { kind, chargeType, channel, instrument } = token.meaning;
    if (token === payee?.first) token = payee.last;
    else if (token.tag === 'narrationLabel') narrationSentence = token.sentence;
    else if (token.sentence > lastSentence && token.sentence !== narrationSentence) continue;
    else if (kind ?? chargeType ?? channel ?? instrument) descriptors.push(token);
  }
  return descriptors;
}

function findChannel(
  { keywords }: ParsedMessage,
  descriptors: readonly Token[],
  merchant: string | null,
): Channel | null {
  if (merchant?.includes('@')) return 'upi';
  if (merchant !== null && /\batm\b/i.test(merchant)) return 'atm';
  // In a later sentence, only "UPI Ref…" or a narration is about this payment.
  const token =
    descriptors.find(({ meaning }) => meaning.channel) ??
    keywords.find(
      ({ tag, next }) =>
        tag === 'channel' && ['referenceLabel', 'number', 'identifier'].includes(next.tag),
    );
  return token?.meaning.channel ?? null;
}

/** What the wording establishes about a transaction. The ledger decides whatever is null. */
export function classifyTransaction(
  message: ParsedMessage,
  movement: Movement,
  payment: Payment,
): Pick<TransactionAlert, 'statedKind' | 'chargeType' | 'channel'> {
  const descriptors = listDescriptors(message, movement);
  const chargeType = findChargeType(message, movement, descriptors);
  const statedKind =
    payment.direction === 'credit'
      ? findCreditKind(movement, descriptors, payment, chargeType)
      : findDebitKind(descriptors, payment, chargeType);
  return {
    statedKind,
    chargeType: statedKind === 'fee' || statedKind === 'refund' ? chargeType : null,
    channel: findChannel(message, descriptors, payment.merchant),
  };
}
