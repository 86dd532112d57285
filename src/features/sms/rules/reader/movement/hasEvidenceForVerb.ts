import type { ParsedMessage } from '../parseMessage';
import { hasDigits } from '../spans/accounts';
import { hasTag, listSentenceTokens, TagSet, type Token } from '../tokens/token';
import {
  countDetails,
  hasOffer,
  hasPostingDetail,
  isPaymentName,
  isPostedToAccount,
} from './details';
import { hasParty, listAmountNouns, type Movement } from './findMovement';
import { isFreeProse } from './unknownWords';

const ADVERBS = new TagSet('success', 'filler');
const CLAUSE_ENDS = new TagSet('stop', 'lineBreak', 'comma', 'and', 'prose', 'auxiliary');
const COMPLETIONS = new TagSet('verb', 'generalVerb', 'success');
const TARIFF_VERBS = ['charged', 'levied', 'waived'];

/** "Has been credited" reports an event. A bare "credited" may be a slogan or a description. */
function hasAuxiliary(verb: Token): boolean {
  return ADVERBS.skipBefore(verb).tag === 'auxiliary';
}

/** In "Rs 500 debited in May is under review", the verb only describes the subject. */
function hasLaterPredicate(verb: Token): boolean {
  let token = verb;
  while (!CLAUSE_ENDS.has(token)) token = token.next;
  return token.tag === 'auxiliary' && !COMPLETIONS.has(token.next);
}

/** "Rs 5,00,000 credited in 10 seconds!" */
function isSlogan(message: ParsedMessage, { amount }: Movement): boolean {
  return hasOffer(message) && listSentenceTokens(amount.token).at(-1)?.text === '!';
}

/** A card's terms say "A fee of Rs 500 is charged…" or "Fee of Rs 500 waived on spends of…". */
function mayBeTariff(movement: Movement, verb: Token): boolean {
  const isCharge = listAmountNouns(movement).some(({ meaning }) => meaning.chargeType);
  const namesOwnPayment = movement.keywords.some(({ previous }) => previous.tag === 'your');
  if (!isCharge || namesOwnPayment) return false;
  if (verb.previous.text === 'is') return TARIFF_VERBS.includes(verb.text);
  const namesAccount = movement.trackableAccounts.some(
    ({ first }) => first.sentence === verb.sentence,
  );
  return verb.text === 'waived' && !hasAuxiliary(verb) && !namesAccount;
}

/** "Rs 900 is unpaid. A payment of Rs 500 was received on 2 May." */
function followsDueFigure(
  { figures }: ParsedMessage,
  { keywords, firstSentence }: Movement,
): boolean {
  const earlierFigures = figures.filter(({ token }) => token.sentence < firstSentence);
  return (
    earlierFigures.some(({ role }) => role === 'totalDue') ||
    (earlierFigures.length > 0 && hasTag(keywords, 'due'))
  );
}

/** Whether the wording is that of an offer, a warning or a notice about an earlier payment. */
function mayOnlyQuotePayment(message: ParsedMessage, movement: Movement, verb: Token): boolean {
  if (mayBeTariff(movement, verb) || followsDueFigure(message, movement)) return true;
  const isMainVerb = hasAuxiliary(verb);
  if (!isMainVerb && (hasLaterPredicate(verb) || isSlogan(message, movement))) return true;

  const isAboutMoney = verb.tag === 'verb' || movement.keywords.some(isPaymentName);
  const isSpecific = movement.trackableAccounts.some(hasDigits) || hasParty(movement, 'at');
  const isDefinite = isPostedToAccount(movement) || (isMainVerb && isAboutMoney && isSpecific);
  return !isDefinite && isFreeProse(message, movement);
}

/** Whether a movement whose first verb is `verb` says enough to book. */
export function hasEvidenceForVerb(
  message: ParsedMessage,
  movement: Movement,
  verb: Token,
): boolean {
  const hasNumberedAccount = message.accounts.some(hasDigits);
  const isPosting = hasPostingDetail(message);
  if (isPosting && hasNumberedAccount) return true;
  if (!isPosting && mayOnlyQuotePayment(message, movement, verb)) return false;

  // "You have spent Rs 48,000 on your card" is a total.
  const mayBeTotal = verb.text === 'spent' || verb.text === 'used';
  if (!mayBeTotal && hasNumberedAccount) return true;
  const mayBeOffer = hasOffer(message) && !movement.keywords.some(isPaymentName);
  return countDetails(message, movement) >= (mayBeTotal || mayBeOffer ? 2 : 1);
}
