import { expect, it } from 'vitest';

import { createBillsApp } from '../../../../test/support/createBillsApp';
import { buildAccount } from '../../../../test/support/records';
import { applyCatalogueEntry } from '../../rewards/actions/applyCatalogueEntry';

it('suggests the card that earns on a bill, not one without rules', async () => {
  const app = await createBillsApp('2027-01-10');
  const cards = [
    buildAccount({ id: 'plain', name: 'HDFC 1100', digits: ['1100'] }),
    buildAccount({ id: 'earning' }),
  ];
  await app.context.database.write((writer) => writer.insertRecords('accounts', cards));
  await applyCatalogueEntry(app.context, { cardId: 'earning', catalogueId: 'hdfc-millennia' });

  await app.addBill();

  expect((await app.getOverview()).cardSuggestions).toMatchObject([
    { cardName: expect.stringContaining('4821'), reward: 20_00 },
  ]);
});
