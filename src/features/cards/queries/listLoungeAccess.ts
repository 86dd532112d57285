import type { Reader } from '../../../db/reader';
import type { IsoDate } from '../../../model/dates';
import type { LoungeAccess } from '../rules/lounges';
import type { ResolvedCard } from '../rules/resolveCard';
import { getLoungeAccess } from './getLoungeAccess';
import { listCards } from './listCards';

export interface CardLoungeAccess {
  card: ResolvedCard;
  access: LoungeAccess;
}

export async function listLoungeAccess(
  reader: Reader,
  today: IsoDate,
): Promise<CardLoungeAccess[]> {
  const entries: CardLoungeAccess[] = [];
  for (const card of await listCards(reader)) {
    for (const access of await getLoungeAccess(reader, card, today)) entries.push({ card, access });
  }
  return entries;
}
