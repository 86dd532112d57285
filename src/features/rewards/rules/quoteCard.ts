import type { Category } from '../../../model/categories';
import {
  calculatePercent,
  formatRupees,
  toPaise,
  ZERO_PAISE,
  type Paise,
} from '../../../model/money';
import type { Card } from '../../../model/records/card';
import { explainCap, explainRate } from './explainReward';
import type { Purchase } from './purchase';
import type { RewardEngine } from './rewardEngine';
import type { RewardTerms } from './rewardTerms';

const GST_PERCENT = 18;
// Most cards charge this. Assuming zero would rank a card with unknown terms first.
const ASSUMED_FOREX_MARKUP_PERCENT = 3.5;

export type QuotedCard = RewardTerms & Pick<Card, 'forexMarkupPercent'>;

export interface CardQuote {
  /** The reward's value less any forex markup. Null when the card cannot be ranked. */
  value: Paise | null;
  /** For example "5% online; ₹320 left under the cap". */
  reason: string;
}

export function canPayWith(card: RewardTerms, purchase: Purchase): boolean {
  return purchase.channel !== 'upi' || card.rewardProgram.supportsUpi !== false;
}

/** The forex markup on `purchase`, with its GST. */
export function calculateForexCost(card: QuotedCard, purchase: Purchase): Paise {
  if (!purchase.isAbroad) return ZERO_PAISE;
  const percent = card.forexMarkupPercent ?? ASSUMED_FOREX_MARKUP_PERCENT;
  const markup = calculatePercent(purchase.amount, percent);
  return toPaise(markup + calculatePercent(markup, GST_PERCENT));
}

function explainForexCost({ forexMarkupPercent }: QuotedCard, cost: Paise): string {
  if (forexMarkupPercent === 0) return 'no forex markup';
  const percent = forexMarkupPercent ?? `assumed ${ASSUMED_FOREX_MARKUP_PERCENT}`;
  return `less ${formatRupees(cost)} forex markup (${percent}% and GST)`;
}

export function quoteCard(
  card: QuotedCard,
  engine: RewardEngine,
  purchase: Purchase,
  categories: readonly Category[],
): CardQuote {
  if (card.rules.length === 0) return { value: null, reason: 'Rewards not set up yet' };
  if (!canPayWith(card, purchase)) return { value: null, reason: 'Does not work on UPI' };

  const reward = engine.quotePurchase(purchase);
  const forexCost = calculateForexCost(card, purchase);
  const phrases = [
    explainRate(reward, purchase, categories),
    explainCap(reward),
    purchase.isAbroad ? explainForexCost(card, forexCost) : null,
  ];
  return {
    value: toPaise(reward.value - forexCost),
    reason: phrases.filter((phrase) => phrase !== null).join('; '),
  };
}
