import type { CardPeriod } from '../../../model/cardPeriod';
import type { Category, CategoryId } from '../../../model/categories';
import { formatDate } from '../../../model/dateFormats';
import { formatCount, formatRupees, toPaise } from '../../../model/money';
import type { RewardCap } from '../../../model/records/rewardCap';
import type { Milestone } from '../../../model/records/rewardProgram';
import type { RuleDefinition } from '../../../model/records/rewardRule';
import { CENTIPOINTS_PER_POINT } from './rewardRate';

const MAX_TITLE_MERCHANT_COUNT = 4;

export const PERIOD_PHRASES: Record<CardPeriod, string> = {
  month: 'a month',
  cycle: 'a statement',
  quarter: 'a quarter',
  statementQuarter: 'every three statements',
  halfYear: 'a half-year',
  year: 'a calendar year',
  cardYear: 'a card year',
};

export const CHANNEL_PHRASES: Record<NonNullable<RuleDefinition['channel']>, string> = {
  online: 'online',
  inPerson: 'in person',
  upi: 'on UPI',
  abroad: 'abroad',
};

/** "1,250 points", "1 point" or "3.5 points". Fractions are shown only below 100 points. */
export function formatPoints(points: number): string {
  const count = points < 100 ? String(points) : formatCount(Math.floor(points));
  return `${count} ${points === 1 ? 'point' : 'points'}`;
}

/** `hundredths` is a non-negative number of paise or centipoints. */
export function formatRewardQuantity(unit: RewardCap['unit'], hundredths: number): string {
  if (unit === 'points') return formatPoints(hundredths / CENTIPOINTS_PER_POINT);
  return formatRupees(toPaise(hundredths)) + (unit === 'spend' ? ' of spend' : '');
}

/** "0.25", "0.50" or "1": the rupees that a point of `pointValue` paise is worth. */
export function formatPointValue(pointValue: number): string {
  return (pointValue / 100).toFixed(4).replace(/\.0000$|0{1,2}$/, '');
}

/** "5%" or "5 points per ₹150" */
export function formatRate({ kind, rate, blockSize }: RuleDefinition): string {
  if (kind === 'cashback') return `${rate}%`;
  return `${formatPoints(rate)} per ${blockSize === null ? '₹100' : formatRupees(blockSize)}`;
}

/** "Up to ₹1,000 a month" */
export function describeCap({ unit, limit, period, mode }: RewardCap): string {
  const text = `${formatRewardQuantity(unit, limit)} ${PERIOD_PHRASES[period]}`;
  if (mode === 'bonusOnly') return `Bonus up to ${text}`;
  return mode === 'hard' ? `Up to ${text}` : `Up to ${text}, then the base rate`;
}

/** "a bonus of ₹1,000" */
export function describeMilestoneBonus({ kind, quantity }: Milestone): string {
  return `a bonus of ${formatRewardQuantity(kind, quantity)}`;
}

export function listCategoryNames(
  categoryIds: readonly CategoryId[],
  categories: readonly Category[],
): string[] {
  return categories.filter(({ id }) => categoryIds.includes(id)).map(({ name }) => name);
}

/** "on Dining, Grocery", "at Swiggy online" or "base rate" */
export function describeScope(rule: RuleDefinition, categories: readonly Category[]): string {
  const categoryNames = listCategoryNames(rule.categories, categories).join(', ');
  const { merchants } = rule;
  const merchantNames =
    merchants.length > MAX_TITLE_MERCHANT_COUNT
      ? `${merchants.length} merchants`
      : merchants.join(', ');
  const targets = [
    rule.categories.length > 0 ? `on ${categoryNames || 'a deleted category'}` : null,
    merchants.length > 0 ? `at ${merchantNames}` : null,
  ].filter((phrase) => phrase !== null);
  const channel = rule.channel ? CHANNEL_PHRASES[rule.channel] : '';
  return `${targets.join(' and ')} ${channel}`.trim() || 'base rate';
}

/** The amounts and dates that limit `rule`, one phrase each. */
export function describeBounds(rule: RuleDefinition): string[] {
  const { minimumAmount, maximumAmount, validFrom, validUntil } = rule;
  return [
    minimumAmount === null ? null : `At least ${formatRupees(minimumAmount)}`,
    maximumAmount === null ? null : `At most ${formatRupees(maximumAmount)}`,
    validFrom === null ? null : `From ${formatDate(validFrom)}`,
    validUntil === null ? null : `Until ${formatDate(validUntil)}`,
  ].filter((phrase) => phrase !== null);
}

export function describeRule(
  rule: RuleDefinition,
  categories: readonly Category[],
): { title: string; subtitle: string } {
  return {
    title: `${formatRate(rule)} ${describeScope(rule, categories)}`,
    subtitle: [
      ...(rule.merchants.length > MAX_TITLE_MERCHANT_COUNT ? [rule.merchants.join(', ')] : []),
      ...(rule.cap ? [describeCap(rule.cap)] : []),
      ...describeBounds(rule),
    ].join(' · '),
  };
}
