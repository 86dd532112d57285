import { expect, it } from 'vitest';

import { createBillsApp } from '../../../test/support/createBillsApp';
import { buildAccount } from '../../../test/support/records';
import { createPickedFile } from '../../../test/support/statementFiles';
import { addTransaction } from '../ledger/actions/addTransaction';
import { commitImport } from '../statement-import/commitImport';
import { openStatementFile } from '../statement-import/prepareImport';

async function createAppWithBill() {
  const app = await createBillsApp('2026-05-25');
  await app.context.database.write((writer) =>
    writer.insertRecords('accounts', [buildAccount({ type: 'bank' })]),
  );
  await app.addBill();
  return app;
}

it('matches a manual entry', async () => {
  const app = await createAppWithBill();

  await addTransaction(app.context, {
    type: 'expense',
    accountId: 'account-1',
    amount: 2080_00,
    date: '2026-05-18',
    merchant: 'tneb bill',
  });

  expect(await app.getPeriod('2026-05')).toMatchObject({ status: 'paid', amount: 2080_00 });
});

it('matches a net banking row of an imported statement', async () => {
  const app = await createAppWithBill();
  const file = createPickedFile(
    [
      'HDFC Bank Account No: XXXXXXXX4821',
      'Date,Narration,Withdrawal,Deposit,Balance',
      '18/05/2026,BIL/ONL/000481920377/BILL DESK/TANGEDCO,2080.00,,41250.00',
    ].join('\n'),
  );

  await commitImport(app.context, await openStatementFile(app.context, { file }));

  expect(await app.getPeriod('2026-05')).toMatchObject({ status: 'paid', amount: 2080_00 });
});

it.each(['TNEB 5550011', 'TNEB for Consumer No 5550011'])(
  'matches the consumer number in an alert to %s',
  async (payee) => {
    const app = await createBillsApp('2026-05-18');
    await app.addBill({ nickname: 'Home', consumerNo: '5550011' });
    await app.addBill({ nickname: 'Shop', consumerNo: '5550022', expectedAmount: 2400_00 });

    await app.phone.deliverSms({
      sender: 'VM-HDFCBK-S',
      body: `Rs.2390.00 debited from A/c XX8120 on 18-05-26 to ${payee}. UPI Ref 613800417265.`,
    });

    expect(await app.getPeriod('2026-05', 'Home')).toMatchObject({ status: 'paid' });
  },
);
