import { applyCatalogueEntry } from '../../src/features/rewards/actions/applyCatalogueEntry';
import { applyEntryTerms, findCatalogueEntry } from '../../src/features/rewards/rules/catalogue';
import type { CardTransaction } from '../../src/features/rewards/rules/purchase';
import type { RewardTerms } from '../../src/features/rewards/rules/rewardTerms';
import { getStartOfDay } from '../../src/model/dates';
import { createId } from '../../src/model/identifiers';
import { createDefaultCard, type Card } from '../../src/model/records/card';
import type { RuleDefinition } from '../../src/model/records/rewardRule';
import type { TestApp } from './createTestApp';
import { buildAccount, buildTransaction } from './records';

/** The terms of a catalogue card whose statement closes on the 10th. */
export function buildCatalogueTerms(catalogueId: string): RewardTerms {
  const entry = findCatalogueEntry(catalogueId);
  if (!entry) throw new Error(`catalogueId "${catalogueId}" is not in the catalogue`);
  return {
    ...applyEntryTerms(createDefaultCard('card'), entry),
    statementDay: 10,
    rules: entry.rules,
  };
}

export function buildRewardTerms(rules: RuleDefinition[]): RewardTerms {
  return { ...createDefaultCard('card'), rules };
}

/** A domestic purchase in person, in a category that no card treats specially. */
export function buildPurchase(
  rupees: number,
  overrides: Partial<CardTransaction> = {},
): CardTransaction {
  const { date = '2027-01-05' } = overrides;
  return {
    id: createId(),
    kind: 'purchase',
    date,
    occurredAt: getStartOfDay(date),
    amount: Math.round(rupees * 100),
    category: 'other',
    merchant: '',
    channel: 'inPerson',
    isAbroad: false,
    linkedId: null,
    ...overrides,
  } as CardTransaction;
}

/** Stores a card whose account is named `id`. */
export function insertRewardCard(
  app: TestApp,
  id: string,
  rules: RuleDefinition[],
  terms: Partial<Card> = {},
) {
  return app.database.write(async (writer) => {
    await writer.insertRecords('accounts', [buildAccount({ id, name: id })]);
    await writer.insertRecords('cards', [{ ...createDefaultCard(id), ...terms }]);
    await writer.insertRecords(
      'rewardRules',
      rules.map((rule) => ({ ...rule, id: createId(), cardId: id, isCustom: false })),
    );
  });
}

export async function insertCatalogueCard(
  app: TestApp,
  id: string,
  catalogueId: string,
  terms: Partial<Card> = {},
) {
  await insertRewardCard(app, id, [], terms);
  await applyCatalogueEntry(app.context, { cardId: id, catalogueId });
}

export function insertCardTransactions(
  app: TestApp,
  accountId: string,
  transactions: Parameters<typeof buildTransaction>[0][],
) {
  const records = transactions.map((overrides) =>
    buildTransaction({ accountId, date: '2027-01-05', ...overrides }),
  );
  return app.database.write((writer) => writer.insertRecords('transactions', records));
}
