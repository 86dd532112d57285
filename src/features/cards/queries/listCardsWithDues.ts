import { partition, sortBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { IsoDate } from '../../../model/dates';
import type { CardDues } from '../rules/dues';
import type { ResolvedCard } from '../rules/resolveCard';
import { findPaymentHint, type PaymentHint } from './findPaymentHint';
import { getCardDues, type DuesOptions } from './getCardDues';
import { listCards } from './listCards';

export interface CardWithDues extends ResolvedCard {
  dues: CardDues;
  paymentHint: PaymentHint | null;
}

export async function attachDues(
  reader: Reader,
  card: ResolvedCard,
  today: IsoDate,
  options?: DuesOptions,
): Promise<CardWithDues> {
  const dues = await getCardDues(reader, card, today, options);
  return { ...card, dues, paymentHint: await findPaymentHint(reader, dues) };
}

/** The cards with a bill to pay, earliest due date first, then the others by name. */
export async function listCardsWithDues(reader: Reader, today: IsoDate): Promise<CardWithDues[]> {
  const cards = await listCards(reader);
  const [unpaidCards, clearCards] = partition(
    await Promise.all(cards.map((card) => attachDues(reader, card, today))),
    ({ dues }) => dues.status !== 'clear',
  );
  return [...sortBy(unpaidCards, [({ dues }) => dues.dueStatement?.dueDate]), ...clearCards];
}
