import { type } from 'arktype';

import type { Writer } from '../../src/db/writer';
import { getToday } from '../../src/device/clock';
import { getCardRecord, updateCard } from '../../src/features/cards/actions/updateCard';
import { getWaiverSpend } from '../../src/features/cards/queries/getWaiverProgress';
import { listCards } from '../../src/features/cards/queries/listCards';
import { listCardsWithDues } from '../../src/features/cards/queries/listCardsWithDues';
import { createAccount } from '../../src/features/ledger/rules/createAccount';
import { hasDigits } from '../../src/features/ledger/rules/findFittingAccounts';
import type { Instant, IsoDate } from '../../src/model/dates';
import { createId } from '../../src/model/identifiers';
import { cardSchema, type Card } from '../../src/model/records/card';
import type { LoungeQuota, LoungeRegion, LoungeVisit } from '../../src/model/records/lounge';
import type { ReplayPlugin } from './replayPlugin';

const termsSchema = cardSchema.omit('id').partial().onUndeclaredKey('delete');

const cardEventSchema = type({
  last4: 'string > 0',
  'loungeDomesticQuota?': 'number.integer >= 0',
  'loungeIntlQuota?': 'number.integer >= 0',
  'loungeDomesticUsed?': '0 <= number.integer <= 365',
  'loungeIntlUsed?': '0 <= number.integer <= 365',
});

async function findOrCreateCardId(writer: Writer, digits: string, now: Instant): Promise<string> {
  const card = (await listCards(writer)).find(({ account }) => hasDigits(account, digits));
  if (card) return card.id;
  const account = createAccount({ type: 'card', digits }, now);
  await writer.insertRecords('accounts', [account]);
  return account.id;
}

/** An event gives each quota as a count for the year, and the visits used with no dates. */
function getLoungeChanges(card: Card, event: typeof cardEventSchema.infer, date: IsoDate) {
  function getQuota(region: LoungeRegion, visitCount?: number): LoungeQuota | null {
    if (visitCount === undefined) return card.loungeQuotas[region];
    return { visitCount, period: 'year', unlock: null };
  }
  function listVisits(region: LoungeRegion, usedCount?: number): LoungeVisit[] {
    if (usedCount === undefined)
      return card.loungeVisits.filter((visit) => visit.region === region);
    return Array.from({ length: usedCount }, () => ({ id: createId(), region, date }));
  }
  return {
    loungeQuotas: {
      domestic: getQuota('domestic', event.loungeDomesticQuota),
      international: getQuota('international', event.loungeIntlQuota),
    },
    loungeVisits: [
      ...listVisits('domestic', event.loungeDomesticUsed),
      ...listVisits('international', event.loungeIntlUsed),
    ],
  };
}

export const cardsPlugin: ReplayPlugin = {
  eventHandlers: {
    async card({ database, device }, payload) {
      const event = cardEventSchema.assert(payload);
      const terms = termsSchema.assert(payload);
      await database.write(async (writer) => {
        const cardId = await findOrCreateCardId(writer, event.last4, device.clock.getNow());
        const card = await getCardRecord(writer, cardId);
        const loungeChanges = getLoungeChanges(card, event, getToday(device.clock));
        await updateCard(writer, cardId, { ...loungeChanges, ...terms });
      });
    },
  },
  async getSummary(reader, today) {
    const cardStatus: Record<string, string> = {};
    const waiverSpend: Record<string, number> = {};
    for (const card of await listCardsWithDues(reader, today)) {
      const digits = card.account.digits[0] ?? card.account.name;
      cardStatus[digits] = card.dues.status;
      waiverSpend[digits] = await getWaiverSpend(reader, card, today);
    }
    return { cardStatus, waiverSpend };
  },
};
