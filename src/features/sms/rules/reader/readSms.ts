import type { SmsMessage } from '../../../../model/smsMessage';
import { readBalance } from './alerts/readBalance';
import { readBill, readReceipt } from './alerts/readBill';
import { readMandate } from './alerts/readMandate';
import { readPoints } from './alerts/readPoints';
import { readStatement } from './alerts/readStatement';
import { readTransaction } from './alerts/readTransaction';
import { deliversCode } from './deliversCode';
import { identifySource } from './identifySource';
import { findMovement, type Movement } from './movement/findMovement';
import { findIgnoredReason } from './movement/findIgnoredReason';
import { contradictsIgnoredReason, hasEvidence, mayBeTransaction } from './movement/hasEvidence';
import { listCompletedVerbs } from './movement/verbs';
import { parseMessage, type ParsedMessage } from './parseMessage';
import { ignoreMessage, UNCLEAR, type Reading } from './reading';
import { hasTag } from './tokens/token';
import { tokenize } from './tokens/tokenize';

function readBillerMessage(message: ParsedMessage, movement: Movement | null): Reading {
  const receipt = movement === null ? null : readReceipt(message, movement);
  return receipt ?? readBill(message) ?? ignoreMessage('notice');
}

/** Reads a message in which every figure is labelled as a due, a balance or a limit. */
function readNotice(message: ParsedMessage): Reading {
  const { figures, keywords } = message;
  // A verb such as "debited" says that money moved, though no figure could be its amount.
  const isAmountMissing =
    figures.some(({ role }) => role !== 'other') &&
    !hasTag(keywords, 'points') &&
    listCompletedVerbs(message.first).some(
      ({ tag, sentence }) => tag === 'verb' && sentence <= (figures[0]?.token.sentence ?? 0),
    );
  if (isAmountMissing) return UNCLEAR;
  const notice =
    readStatement(message) ?? readBill(message) ?? readPoints(message) ?? readBalance(message);
  return notice ?? ignoreMessage(figures.length === 0 ? 'noMoney' : 'notice');
}

function readMovement(message: ParsedMessage, movement: Movement): Reading {
  const ignoredReason = findIgnoredReason(message, movement);
  if (ignoredReason === null && hasEvidence(message, movement))
    return readTransaction(message, movement);
  if (ignoredReason === 'oneTimeCode') return ignoreMessage(ignoredReason);
  if (ignoredReason !== null && contradictsIgnoredReason(message, movement, ignoredReason))
    return UNCLEAR;

  const notice =
    readStatement(message) ??
    readMandate(message, movement) ??
    readBill(message) ??
    readPoints(message);
  if (notice !== null) return notice;
  if (ignoredReason !== null) return ignoreMessage(ignoredReason);
  return mayBeTransaction(message, movement) ? UNCLEAR : ignoreMessage('notice');
}

/**
 * Reads a message from any bank, card issuer or biller. The caller applies the allowlist first.
 * A pasted message has an empty `sender`. When the wording is unclear the answer is `unread`,
 * never a guess.
 */
export function readSms({ sender, body, receivedAt }: SmsMessage): Reading {
  const tokenized = tokenize(body);
  if (deliversCode(tokenized.first)) return ignoreMessage('oneTimeCode');

  const source = identifySource(sender, tokenized.first);
  const message = parseMessage(tokenized, source, receivedAt);
  const movement = findMovement(message);
  if (source.billerName !== null) return readBillerMessage(message, movement);
  return movement === null ? readNotice(message) : readMovement(message, movement);
}
