import { formatRupees } from '../../../model/money';
import { applyCredits, buildFinding, type Fee } from './buildFindings';
import { createDisclosedVerdict, type AuditInput, type Finding, type Verdict } from './finding';
import { ASSUMED_DCC_PERCENT, listMarkups, parseStatedPercent } from './markups';

function judgeDccMarkup({ card }: AuditInput, { charge, purchase, amount }: Fee): Verdict {
  if (charge === purchase) {
    const reason = `This charge was made in rupees but processed as foreign. Its markup is not shown, and is taken as ${ASSUMED_DCC_PERCENT}%.`;
    return { outcome: 'query', ground: 'undisclosed', reason };
  }
  const purchaseText = purchase ? `a purchase of ${formatRupees(purchase.amount)}` : 'a purchase';
  const reason = `A foreign (DCC) markup of ${formatRupees(amount)} was added to ${purchaseText} that was charged in rupees.`;
  const statedPercent = parseStatedPercent(charge);
  if (
    statedPercent !== null &&
    card.dccMarkupPercent !== null &&
    statedPercent > card.dccMarkupPercent
  ) {
    const rateText = `Its rate of ${statedPercent}% is above the card’s ${card.dccMarkupPercent}%.`;
    return { outcome: 'owed', ground: 'excessRate', reason: `${reason} ${rateText}` };
  }
  return { outcome: 'query', ground: 'undisclosed', reason };
}

export function auditMarkups(input: AuditInput): Finding[] {
  const dccMarkups = applyCredits(input, 'dccMarkup', listMarkups(input, 'dccMarkup'));
  const forexMarkups = applyCredits(input, 'forexMarkup', listMarkups(input, 'forexMarkup'));
  const forexVerdict = createDisclosedVerdict(
    'This is the card’s markup on spend in a foreign currency.',
  );
  return [
    ...dccMarkups.map((markup) => buildFinding(input, markup, judgeDccMarkup(input, markup))),
    ...forexMarkups.map((markup) => buildFinding(input, markup, forexVerdict)),
  ];
}
