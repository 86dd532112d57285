import { MAX_AMOUNT, toPaise } from '../../../../../model/money';
import type { Direction } from '../../../../../model/records/transaction';
import { findDirection } from '../movement/findDirection';
import type { Movement } from '../movement/findMovement';
import { isConfirmation } from '../movement/isConfirmation';
import { isOnUntrackedAccount } from '../movement/isOnUntrackedAccount';
import type { ParsedMessage } from '../parseMessage';
import { ignoreMessage, UNCLEAR, type Reading } from '../reading';
import type { AccountMention } from '../spans/accounts';
import { isRupees, type Figure } from '../spans/figures';
import { getToken } from '../tokens/token';
import { createAccountHint, findOwnAccount } from './accountHint';
import { classifyTransaction } from './classifyTransaction';
import { findMerchant } from './findMerchant';
import { findStatedMoment } from './findStatedMoment';
import { findBalances } from './readBalance';

const MAX_EQUIVALENT_DISTANCE = 4;

/** The same amount in the other currency, which stands right after it: "USD 10 (INR 850)". */
function findEquivalent({ figures }: ParsedMessage, amount: Figure): Figure | undefined {
  return figures.find(
    (figure) =>
      figure.role === 'amount' &&
      figure.index > amount.index &&
      figure.index - amount.index <= MAX_EQUIVALENT_DISTANCE &&
      figure.money.hundredths > 0 &&
      isRupees(figure) !== isRupees(amount),
  );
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

/** Reads a movement that nothing in the wording objects to. */
export function readTransaction(message: ParsedMessage, movement: Movement): Reading {
  if (isConfirmation(message, movement)) return ignoreMessage('confirmation');
  const { hundredths } = movement.amount.money;
  if (hundredths === 0) return ignoreMessage('noMoney');
  const direction = findDirection(message, movement);
  if (direction === null || Number.isNaN(hundredths)) return UNCLEAR;

  if (isOnUntrackedAccount(message, movement, direction)) return ignoreMessage('untrackedAccount');
  // "Rs 500 debited from A/c XX1234 has been reversed"
  const isReversal = movement.verbIndexes.some(
    (index) => getToken(message.tokens, index).term?.kind === 'refund',
  );
  const mention =
    findOwnAccount(message, direction) ??
    (isReversal ? findOwnAccount(message, 'debit') : undefined);

  const equivalent = findEquivalent(message, movement.amount);
  const rupees = isRupees(movement.amount) ? movement.amount.money : equivalent?.money;
  const foreign = isRupees(movement.amount) ? equivalent?.money : movement.amount.money;
  if (!Number.isSafeInteger(hundredths) || (rupees?.hundredths ?? 0) > MAX_AMOUNT) {
    return { kind: 'unread', reason: 'overLimit' };
  }

  const account = createAccountHint(message, mention);
  const merchant = findMerchant(message, direction, movement.range);
  const { statedKind, chargeType, channel } = classifyTransaction(message, movement, {
    direction,
    account,
    merchant,
  });
  const { statedDate, statedTime } = findStatedMoment(message, movement, statedKind);
  const { balance, availableLimit } = findBalances(message, account);
  const isCardRepayment = direction === 'credit' && statedKind === 'cardPayment';
  return {
    kind: 'transaction',
    account: isCardRepayment ? { ...account, type: 'card' } : account,
    direction,
    amount: rupees === undefined ? null : toPaise(rupees.hundredths),
    foreign: foreign?.currency ? { currency: foreign.currency, amount: foreign.hundredths } : null,
    merchant,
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
