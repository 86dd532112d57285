import { MAX_AMOUNT, toPaise } from '../../../../../model/money';
import type { Direction } from '../../../../../model/records/transaction';
import { findDirection } from '../movement/findDirection';
import type { Movement } from '../movement/findMovement';
import { isConfirmation } from '../movement/isConfirmation';
import { isOnUntrackedAccount } from '../movement/isOnUntrackedAccount';
import type { ParsedMessage } from '../parseMessage';
import { ignoreMessage, UNCLEAR, type Reading } from '../reading';
import type { AccountMention } from '../spans/accounts';
import type { Money } from '../spans/money';
import { TagSet } from '../tokens/token';
import { createAccountHint, findOwnAccount } from './accountHint';
import { classifyTransaction } from './classifyTransaction';
import { findMerchant, findNumberAfterMerchant } from './findMerchant';
import { findStatedDateTime } from './findStatedDateTime';
import { findBalances } from './readBalance';

const EQUIVALENT_FILLERS = new TagSet('comma', 'lineBreak', 'word', 'to', 'filler');

/** A foreign spend may state its rupee value too: "USD 10 (INR 850)", "USD 10 posted as INR 850". */
function findAmounts(
  { figures }: ParsedMessage,
  { amount, verbs }: Movement,
): { rupees?: Money; foreign?: Money } {
  const nextToken = EQUIVALENT_FILLERS.skipAfter(amount.token);
  const equivalent = figures.find(
    ({ token, money }) =>
      (token === nextToken ||
        token.previous.text === 'as' ||
        (token !== amount.token && token.next === verbs[0])) &&
      money.hundredths > 0,
  )?.money;
  const isEquivalentInRupees = equivalent?.currency === 'INR';
  return amount.money.currency === 'INR'
    ? { rupees: amount.money, foreign: isEquivalentInRupees ? undefined : equivalent }
    : { rupees: isEquivalentInRupees ? equivalent : undefined, foreign: amount.money };
}

function findCounterpartyDigits(
  { accounts }: ParsedMessage,
  direction: Direction,
  own?: AccountMention,
): string | null {
  const counterparty = accounts.find(
    (account) =>
      account.digits !== null &&
      account.digits !== own?.digits &&
      account.direction !== direction &&
      (account.direction !== null ||
        account.owner === 'otherParty' ||
        account.instrument === 'creditCard'),
  );
  return counterparty?.digits ?? null;
}

/** Reads a movement that has enough evidence and no reason to be ignored. */
export function readTransaction(message: ParsedMessage, movement: Movement): Reading {
  if (isConfirmation(message, movement)) return ignoreMessage('confirmation');
  const { hundredths } = movement.amount.money;
  if (hundredths === 0) return ignoreMessage('noMoney');
  const direction = findDirection(message, movement);
  if (direction === null || Number.isNaN(hundredths)) return UNCLEAR;
  if (isOnUntrackedAccount(message, movement, direction)) return ignoreMessage('untrackedAccount');

  const { rupees, foreign } = findAmounts(message, movement);
  if ((rupees?.hundredths ?? 0) > MAX_AMOUNT || !Number.isSafeInteger(foreign?.hundredths ?? 0)) {
    return { kind: 'unread', reason: 'overLimit' };
  }

  // "Rs 500 debited from A/c XX1234 has been reversed"
  const isReversal = movement.verbs.some(({ meaning }) => meaning.kind === 'refund');
  const mention =
    findOwnAccount(message, direction) ??
    (isReversal ? findOwnAccount(message, 'debit') : undefined);
  const account = createAccountHint(message, mention);
  const merchant = findMerchant(message, movement, direction);
  const { statedKind, chargeType, channel } = classifyTransaction(message, movement, {
    direction,
    account,
    merchant,
  });
  // A remittance from abroad reaches the account only when the bank converts it.
  const isUnconverted = rupees === undefined && account.type === 'bank' && statedKind !== 'refund';
  if (direction === 'credit' && isUnconverted) return UNCLEAR;
  // Only a credit card is repaid.
  if (direction === 'credit' && statedKind === 'cardPayment') account.type = 'card';
  const { statedDate, statedTime } = findStatedDateTime(message, movement, statedKind);
  const { balance, availableLimit } = findBalances(message, account);
  return {
    kind: 'transaction',
    account,
    direction,
    amount: rupees === undefined ? null : toPaise(rupees.hundredths),
    foreign:
      foreign === undefined ? null : { currency: foreign.currency, amount: foreign.hundredths },
    merchant,
    consumerNo: findNumberAfterMerchant(message, merchant),
    counterpartyDigits: findCounterpartyDigits(message, direction, mention),
    ref: message.reference,
    balance,
    availableLimit,
    statedDate,
    statedTime,
    statedKind,
    chargeType,
    channel,
  };
}
