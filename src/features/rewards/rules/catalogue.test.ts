import { uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { isValidDate } from '../../../model/dates';
import { getIssuer } from '../../../model/issuers';
import { cardSchema, createDefaultCard } from '../../../model/records/card';
import { rewardRuleSchema } from '../../../model/records/rewardRule';
import { listKnownMerchants } from '../../merchants/rules/knownMerchants';
import { CARD_CATALOGUE } from '../data/cardCatalogue';
import { applyEntryTerms, findCatalogueEntry, getCardLabel, searchCatalogue } from './catalogue';

const EMPTY_CARD = createDefaultCard('card');

describe('the catalogue', () => {
  it('holds at least 50 cards, each with its own id', () => {
    expect(CARD_CATALOGUE.length).toBeGreaterThanOrEqual(50);
    expect(uniq(CARD_CATALOGUE.map(({ id }) => id))).toHaveLength(CARD_CATALOGUE.length);
  });

  it('gives each card a known issuer, a source and a date', () => {
    const incomplete = CARD_CATALOGUE.filter(
      ({ issuerId, sourceUrl, checkedOn }) =>
        !getIssuer(issuerId) || !sourceUrl.startsWith('https://') || !isValidDate(checkedOn),
    );
    expect(incomplete).toEqual([]);
  });

  it('names only merchants that the ledger recognises', () => {
    const knownNames = new Set(listKnownMerchants().map(({ name }) => name));
    const names = CARD_CATALOGUE.flatMap(({ rules, excludedMerchants = [] }) => [
      ...rules.flatMap(({ merchants }) => merchants),
      ...excludedMerchants,
    ]);
    expect(uniq(names).filter((name) => !knownNames.has(name))).toEqual([]);
  });

  it('yields valid card and rule records', () => {
    const invalid = CARD_CATALOGUE.filter(
      (entry) =>
        !cardSchema.allows(applyEntryTerms(EMPTY_CARD, entry)) ||
        !entry.rules.every((rule) =>
          rewardRuleSchema.allows({ ...rule, id: 'rule', cardId: 'card', isCustom: false }),
        ),
    );
    expect(invalid).toEqual([]);
  });

  // Caps with equal terms get equal ids by default, which would share them by accident.
  it('shares a cap between rules only where the issuer does', () => {
    const sharing = CARD_CATALOGUE.filter(({ rules }) => {
      const capIds = rules.flatMap(({ cap }) => cap?.id ?? []);
      return uniq(capIds).length < capIds.length;
    });
    expect(sharing.map(({ id }) => id)).toEqual(['hsbc-travelone', 'bobcard-eterna']);
  });
});

describe('searchCatalogue', () => {
  it('lists the issuer of the card first', () => {
    expect(searchCatalogue('', 'axis')[0].issuerId).toBe('axis');
  });

  it('lists SBI Card first for an account at SBI', () => {
    expect(searchCatalogue('', 'sbi')[0].issuerId).toBe('sbi-card');
  });

  it('matches words in any order and letter case', () => {
    expect(searchCatalogue(' click SIMPLY ', null).map(({ id }) => id)).toEqual([
      'simplyclick-sbi',
    ]);
  });
});

describe('applyEntryTerms', () => {
  const neo = findCatalogueEntry('axis-neo');

  it('leaves an unpublished term empty', () => {
    expect(applyEntryTerms(EMPTY_CARD, neo).waiverSpendTarget).toBeNull();
  });

  it('keeps what the user entered for an unpublished term', () => {
    expect(applyEntryTerms({ ...EMPTY_CARD, isLifetimeFree: true }, neo).isLifetimeFree).toBe(true);
  });

  it('fills in the default fuel band of the issuer', () => {
    const { fuelWaiver } = applyEntryTerms(EMPTY_CARD, findCatalogueEntry('axis-magnus'));
    expect(fuelWaiver).toMatchObject({ minimumAmount: 400_00, maximumAmount: 4_000_00, cap: null });
  });

  it('prefers the fuel waiver that the user entered to the default', () => {
    const fuelWaiver = {
      minimumAmount: null,
      maximumAmount: null,
      cap: 300_00,
      capPeriod: 'cycle',
    };
    const card = applyEntryTerms({ ...EMPTY_CARD, fuelWaiver }, findCatalogueEntry('axis-magnus'));
    expect(card.fuelWaiver).toEqual(fuelWaiver);
  });

  it('keeps nothing of a product that was picked by mistake', () => {
    const mistaken = applyEntryTerms(EMPTY_CARD, findCatalogueEntry('axis-magnus'));
    expect(applyEntryTerms(mistaken, neo)).toEqual(applyEntryTerms(EMPTY_CARD, neo));
  });
});

describe('getCardLabel', () => {
  const getLabel = (name) =>
    getCardLabel({ catalogueId: 'amazon-pay-icici-prime', account: { name, digits: ['3308'] } });

  it('names the product', () => {
    expect(getLabel('ICICI 3308')).toBe('Amazon Pay ICICI 3308');
  });

  it('keeps a name that the user chose', () => {
    expect(getLabel('Household')).toBe('Household');
  });
});
