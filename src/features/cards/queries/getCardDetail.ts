import type { Reader } from '../../../db/reader';
import { addDays, type IsoDate } from '../../../model/dates';
import { listLimitPartners } from '../rules/limitUsage';
import type { LoungeAccess } from '../rules/lounges';
import type { WaiverProgress } from '../rules/waiver';
import { getLoungeAccess } from './getLoungeAccess';
import { getWaiverProgress } from './getWaiverProgress';
import { getCard, listCards } from './listCards';
import { summarizeCard, type CardSummary } from './listCardSummaries';
import { attachDues } from './listCardsWithDues';

export interface CardDetail extends CardSummary {
  previousWaiver: WaiverProgress | null;
  loungeAccess: LoungeAccess[];
}

export async function getCardDetail(
  reader: Reader,
  cardId: string,
  today: IsoDate,
): Promise<CardDetail | null> {
  const card = await getCard(reader, cardId);
  if (!card) return null;
  const partners = await Promise.all(
    listLimitPartners(card, await listCards(reader)).map((partner) =>
      attachDues(reader, partner, today),
    ),
  );
  const cardWithDues = await attachDues(reader, card, today, { statements: 'lastYear' });
  const summary = await summarizeCard(reader, cardWithDues, partners, today);
  const previousYearEnd = summary.waiver && addDays(summary.waiver.cardYear.start, -1);
  return {
    ...summary,
    previousWaiver: previousYearEnd ? await getWaiverProgress(reader, card, previousYearEnd) : null,
    loungeAccess: await getLoungeAccess(reader, card, today),
  };
}
