import type { IsoDate } from '../../../model/dates';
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

/** The earliest date whose purchases count towards a cap or a milestone that is open on `date`. */
export function getLookbackStart(terms: RewardTerms, date: IsoDate): IsoDate {
  const { caps, milestones } = terms.rewardProgram;
  return [...terms.rules.flatMap(({ cap }) => cap ?? []), ...caps, ...milestones]
    .map(({ period }) => getPeriodRange(period, date, terms).start)
    .reduce((earliest, start) => (start < earliest ? start : earliest), date);
}
