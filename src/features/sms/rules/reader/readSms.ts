import type { SmsMessage } from '../../../../model/smsMessage';
import { readBalance } from './alerts/readBalance';
import { readBill, readReceipt } from './alerts/readBill';
import { readMandate } from './alerts/readMandate';
import { readPoints } from './alerts/readPoints';
import { readStatement } from './alerts/readStatement';
import { readTransaction } from './alerts/readTransaction';
import { deliversCode } from './deliversCode';
import { identifySource } from './identifySource';
import { findMovement } from './movement/findMovement';
import { findObjection } from './movement/findObjection';
import { hasEvidence } from './movement/hasEvidence';
import { parseMessage, type ParsedMessage } from './parseMessage';
import { ignoreMessage, UNCLEAR, type Reading } from './reading';
import { isTrackable } from './spans/accounts';
import { tokenize } from './tokens/tokenize';

function readBillerMessage(message: ParsedMessage): Reading {
  const movement = findMovement(message);
  const receipt = movement === null ? null : readReceipt(message, movement);
  return receipt ?? readBill(message) ?? ignoreMessage('notice');
}

function readBankMessage(message: ParsedMessage): Reading {
  const movement = findMovement(message);
  if (movement === null) {
    const notice =
      readStatement(message) ?? readBill(message) ?? readPoints(message) ?? readBalance(message);
    return notice ?? ignoreMessage('noMoney');
  }

  const objection = findObjection(message, movement);
  if (objection === null && hasEvidence(message, movement))
    return readTransaction(message, movement);

  const notice =
    readStatement(message) ??
    readMandate(message, movement) ??
    readBill(message) ??
    readPoints(message);
  if (notice !== null) return notice;
  if (objection !== null) return ignoreMessage(objection);
  const mayBeTransaction = movement.verbIndexes.length > 0 || message.accounts.some(isTrackable);
  return mayBeTransaction ? UNCLEAR : ignoreMessage('notice');
}

/**
 * Reads a message from any bank, card issuer or biller. The caller applies the allowlist first.
 * A pasted message has an empty `sender`. When the wording is unclear the answer is `unread`,
 * never a guess.
 */
export function readSms({ sender, body, receivedAt }: SmsMessage): Reading {
  const tokenized = tokenize(body);
  if (deliversCode(tokenized.tokens)) return ignoreMessage('oneTimeCode');

  const source = identifySource(sender, tokenized.tokens);
  const message = parseMessage(tokenized, source, receivedAt);
  return source.billerName === null ? readBankMessage(message) : readBillerMessage(message);
}
