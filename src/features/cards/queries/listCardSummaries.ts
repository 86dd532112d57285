import type { Reader } from '../../../db/reader';
import type { IsoDate } from '../../../model/dates';
import { listLimitPartners, type LimitUsage } from '../rules/limitUsage';
import type { WaiverProgress } from '../rules/waiver';
import { getLimitUsage } from './getLimitUsage';
import { getWaiverProgress } from './getWaiverProgress';
import { listCardsWithDues, type CardWithDues } from './listCardsWithDues';

export interface CardSummary extends CardWithDues {
  limitUsage: LimitUsage;
  /** The names of the other cards on the same limit. */
  limitPartnerNames: string[];
  waiver: WaiverProgress | null;
}

/** `cards` must include every card that shares a limit with `card`. */
export async function summarizeCard(
  reader: Reader,
  card: CardWithDues,
  cards: readonly CardWithDues[],
  today: IsoDate,
): Promise<CardSummary> {
  const partners = listLimitPartners(card, cards);
  return {
    ...card,
    limitUsage: await getLimitUsage(reader, [card, ...partners], today),
    limitPartnerNames: partners.map(({ account }) => account.name),
    waiver: await getWaiverProgress(reader, card, today),
  };
}

export async function listCardSummaries(reader: Reader, today: IsoDate): Promise<CardSummary[]> {
  const cards = await listCardsWithDues(reader, today);
  return Promise.all(cards.map((card) => summarizeCard(reader, card, cards, today)));
}
