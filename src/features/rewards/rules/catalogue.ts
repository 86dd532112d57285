import { sortBy } from 'es-toolkit';

import { getIssuer } from '../../../model/issuers';
import { convertRupeesToPaise } from '../../../model/money';
import { createDefaultCard, type Card } from '../../../model/records/card';
import type { ResolvedCard } from '../../cards/rules/resolveCard';
import { splitWords, toMerchantKey } from '../../merchants/rules/words';
import { CARD_CATALOGUE } from '../data/cardCatalogue';
import type { CatalogueEntry } from '../data/catalogueEntry';
import { DEFAULT_FUEL_BANDS } from '../data/defaultFuelBands';

/** Alerts from these banks concern the cards of their subsidiaries. */
const CARD_SUBSIDIARIES: Record<string, string> = { sbi: 'sbi-card', bob: 'bobcard' };

export function findCatalogueEntry(catalogueId: string | null): CatalogueEntry | null {
  return CARD_CATALOGUE.find(({ id }) => id === catalogueId) ?? null;
}

export function getIssuerName({ issuerId }: CatalogueEntry): string {
  return getIssuer(issuerId)?.name ?? issuerId;
}

/** The entries that contain every word of `searchText`, those of `issuerId` first. */
export function searchCatalogue(searchText: string, issuerId: string | null): CatalogueEntry[] {
  const words = splitWords(searchText);
  const matches = CARD_CATALOGUE.filter((entry) => {
    const key = toMerchantKey(`${entry.name} ${getIssuerName(entry)} credit card`);
    return words.every((word) => key.includes(word));
  });
  const preferredIssuerId = CARD_SUBSIDIARIES[issuerId ?? ''] ?? issuerId;
  return sortBy(matches, [(entry) => entry.issuerId !== preferredIssuerId]);
}

/** "HDFC Millennia 4821", unless the product is unknown or the user has named the account. */
export function getCardLabel({ account, catalogueId }: ResolvedCard): string {
  const entry = findCatalogueEntry(catalogueId);
  const [digits] = account.digits;
  if (!entry || !digits || !account.name.endsWith(digits)) return account.name;
  return `${entry.name.replace(/ \(.*\)$/, '')} ${digits}`;
}

export function findDefaultFuelWaiver({ issuerId, skipsDefaultFuelWaiver }: CatalogueEntry) {
  const band = DEFAULT_FUEL_BANDS[issuerId];
  if (!band || skipsDefaultFuelWaiver) return null;
  return {
    minimumAmount: convertRupeesToPaise(band.minimum),
    maximumAmount: convertRupeesToPaise(band.maximum),
    cap: null,
    capPeriod: 'cycle',
  } satisfies Card['fuelWaiver'];
}

/**
 * `card` with the terms of `entry`. A term that the entry lacks keeps what the user entered, but
 * not what another entry filled in.
 */
export function applyEntryTerms(card: Card, entry: CatalogueEntry): Card {
  const defaults = createDefaultCard(card.id);
  const isOtherProduct = card.catalogueId !== null && card.catalogueId !== entry.id;
  const fallback = isOtherProduct ? defaults : card;
  const [pointValue] = Object.values(entry.pointValuesByUse ?? {});
  return {
    ...card,
    catalogueId: entry.id,
    annualFee: convertRupeesToPaise(entry.annualFee),
    isLifetimeFree: entry.isLifetimeFree ?? fallback.isLifetimeFree,
    waiverSpendTarget: entry.waiverSpendTarget
      ? convertRupeesToPaise(entry.waiverSpendTarget)
      : fallback.waiverSpendTarget,
    waiverExcludedCategories: entry.waiverExcludedCategories ?? fallback.waiverExcludedCategories,
    forexMarkupPercent: entry.forexMarkupPercent ?? fallback.forexMarkupPercent,
    fuelWaiver: fallback.fuelWaiver ?? findDefaultFuelWaiver(entry),
    loungeQuotas: {
      domestic: entry.domesticLounge ?? fallback.loungeQuotas.domestic,
      international: entry.internationalLounge ?? fallback.loungeQuotas.international,
    },
    rewardProgram: {
      pointValue: pointValue ?? fallback.rewardProgram.pointValue,
      pointValidityMonths: entry.pointValidityMonths ?? fallback.rewardProgram.pointValidityMonths,
      pointsSnapshotAt: card.rewardProgram.pointsSnapshotAt,
      excludedCategories: [
        ...entry.excludedCategories,
        ...defaults.rewardProgram.excludedCategories,
      ],
      excludedMerchants: entry.excludedMerchants ?? [],
      excludesAbroad: entry.excludesAbroad ?? false,
      supportsUpi: entry.supportsUpi,
      caps: entry.caps ?? [],
      milestones: entry.milestones ?? [],
    },
  };
}
