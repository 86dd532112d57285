import { orderBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import { addDays, addMonthsToDate, type DateRange, type IsoDate } from '../../../model/dates';
import { addGst } from '../../../model/gst';
import { sumPaise, toPaise, ZERO_PAISE, type Paise } from '../../../model/money';
import { getWaiverProgress } from '../../cards/queries/getWaiverProgress';
import { getCardYear } from '../../cards/rules/periods';
import { isFreeCard, type WaiverProgress } from '../../cards/rules/waiver';
import { sumSpend } from '../../ledger/rules/spend';
import { simulateWithoutCard } from '../rules/alternativeCards';
import { getCardLabel } from '../rules/catalogue';
import { calculateForexCost } from '../rules/forexCost';
import type { RewardCard } from '../rules/rewardTerms';
import { getRewardCard, listCardsWithRules } from './listRewardCards';
import { loadCapTotals, loadRewardHistory, type RewardHistory } from './loadRewardHistory';

export interface CardValue {
  cardName: string;
  range: DateRange;
  spend: Paise;
  firstSpendDate: IsoDate;
  rewardValue: Paise;
  bonusValue: Paise;
  forexCost: Paise;
  /** With GST. Zero when the card is free or this year's spend waives the fee. Null when unknown. */
  fee: Paise | null;
  waiver: WaiverProgress | null;
  netValue: Paise;
  /** What each other card would have earned on its share of the same spend, the largest first. */
  alternatives: { cardId: string; cardName: string; value: Paise }[];
  alternativeValue: Paise;
}

/** Without an anniversary, the 12 months that end on `date`. */
function getValueRange({ anniversary }: RewardCard, date: IsoDate): DateRange {
  if (anniversary) return getCardYear(date, anniversary);
  return { start: addDays(addMonthsToDate(date, -12), 1), end: date };
}

function calculateFee(card: RewardCard, waiver: WaiverProgress | null): Paise | null {
  if (isFreeCard(card) || waiver?.isWaived) return ZERO_PAISE;
  return card.annualFee === null ? null : addGst(card.annualFee);
}

async function listAlternatives(reader: Reader, history: RewardHistory, range: DateRange) {
  const otherCards = (await listCardsWithRules(reader)).filter(({ id }) => id !== history.card.id);
  const moved = simulateWithoutCard(history, await loadCapTotals(reader, otherCards, range));
  const alternatives = otherCards.map((card) => ({
    cardId: card.id,
    cardName: getCardLabel(card),
    value: sumPaise(moved.filter((item) => item.card.id === card.id).map(({ value }) => value)),
  }));
  return orderBy(alternatives, ['value'], ['desc']);
}

/** A card's rewards less its costs in the card year that contains `date`, against the other cards. */
export async function getCardValue(
  reader: Reader,
  cardId: string,
  date: IsoDate,
): Promise<CardValue> {
  const card = await getRewardCard(reader, cardId);
  const range = getValueRange(card, date);
  const history = await loadRewardHistory(reader, card, range);
  const anniversary = card.anniversary ?? range.start;
  const waiver = await getWaiverProgress(reader, { ...card, anniversary }, date);
  const alternatives = await listAlternatives(reader, history, range);

  const rewardValue = sumPaise(history.entries.map(({ reward }) => reward.value));
  const bonusValue = sumPaise(history.bonuses.map(({ reward }) => reward.value));
  const transactions = history.entries.map(({ transaction }) => transaction);
  const foreignSpend = sumSpend(transactions.filter(({ isAbroad }) => isAbroad));
  const forexCost = calculateForexCost(card, { amount: foreignSpend, isAbroad: true });
  const fee = calculateFee(card, waiver);
  return {
    cardName: getCardLabel(card),
    range,
    spend: sumSpend(transactions),
    firstSpendDate: transactions[0]?.date ?? range.end,
    rewardValue,
    bonusValue,
    forexCost,
    fee,
    waiver,
    netValue: toPaise(rewardValue + bonusValue - forexCost - (fee ?? 0)),
    alternatives,
    alternativeValue: sumPaise(alternatives.map(({ value }) => value)),
  };
}
