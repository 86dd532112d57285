import type { Page } from '@playwright/test';

import { applyCatalogueEntry } from '../../src/features/rewards/actions/applyCatalogueEntry';
import { buildAccount } from './records';
import type { RemotePhone } from './remotePhone';

/** Goes from Home to a card's rules, through Settings. */
export async function openRewardRules(page: Page, cardName: string) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Reward rules' }).click();
  await page.getByRole('button', { name: cardName }).click();
}

/** Stores a card whose id and account name are `name`. */
export async function addCatalogueCard(phone: RemotePhone, name: string, catalogueId: string) {
  await phone.upsertRecords('accounts', [buildAccount({ id: name, name })]);
  await phone.runAction(applyCatalogueEntry, { cardId: name, catalogueId });
}
