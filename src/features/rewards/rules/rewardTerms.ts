import type { CardPeriod } from '../../../model/cardPeriod';
import type { IsoDate } from '../../../model/dates';
import type { RewardCap } from '../../../model/records/rewardCap';
import type { RewardProgram } from '../../../model/records/rewardProgram';
import type { RewardRule, RuleDefinition } from '../../../model/records/rewardRule';
import { getPeriodRange, type CardCalendar } from '../../cards/rules/periods';
import type { ResolvedCard } from '../../cards/rules/resolveCard';
import type { Purchase } from './purchase';

/** Everything about a card that determines its rewards. */
export interface RewardTerms extends CardCalendar {
  rewardProgram: RewardProgram;
  rules: readonly RuleDefinition[];
}

export interface RewardCard extends ResolvedCard {
  rules: RewardRule[];
}

export function canPayWith({ rewardProgram }: RewardTerms, { channel }: Purchase): boolean {
  return channel !== 'upi' || rewardProgram.supportsUpi;
}

export function isBaseRule({ categories, merchants, channel }: RuleDefinition): boolean {
  return categories.length === 0 && merchants.length === 0 && channel === null;
}

export function earnsPoints({ rules, rewardProgram }: RewardTerms): boolean {
  return [...rules, ...rewardProgram.milestones].some(({ kind }) => kind === 'points');
}

export function listCaps({ rules, rewardProgram }: RewardTerms): RewardCap[] {
  return [...rules.flatMap(({ cap }) => cap ?? []), ...rewardProgram.caps];
}

/** The earliest start among the periods of these caps or milestones that contain `date`. */
export function getLookbackStart(
  items: readonly { period: CardPeriod }[],
  date: IsoDate,
  calendar: CardCalendar,
): IsoDate {
  return items
    .map(({ period }) => getPeriodRange(period, date, calendar).start)
    .reduce((earliest, start) => (start < earliest ? start : earliest), date);
}
