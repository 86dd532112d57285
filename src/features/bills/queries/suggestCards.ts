import type { Reader } from '../../../db/reader';
import type { IsoDate } from '../../../model/dates';
import type { Paise } from '../../../model/money';
import { rankCards } from '../../rewards/queries/rankCards';
import { toBillPurchase } from '../rules/billPurchase';
import type { ResolvedBill } from '../rules/resolveBill';

export interface CardSuggestion {
  billId: string;
  cardName: string;
  reward: Paise;
}

/** The best card for the next payment of each bill on which any card earns. */
export async function suggestCards(
  reader: Reader,
  bills: readonly ResolvedBill[],
  today: IsoDate,
): Promise<CardSuggestion[]> {
  const purchases = bills.map(toBillPurchase);
  const rankings = await rankCards(
    reader,
    purchases.map(({ amount, category, provider }) => ({
      amount,
      category,
      merchant: provider,
      channel: 'online',
    })),
    today,
  );
  return purchases.flatMap(({ billId }, index) => {
    const best = rankings[index]?.[0];
    return best?.value && best.value > 0
      ? { billId, cardName: best.cardName, reward: best.value }
      : [];
  });
}
