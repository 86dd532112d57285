import { addBillByForm, buildPaymentSms, openBillsTab } from '../support/billsPage';
import { expect, test } from '../support/browserTest';

test('acceptance check 7: a payment of ₹2,150 to the provider pays a bill of ₹2,000', async ({
  page,
  phone,
}) => {
  await openBillsTab(page);
  await addBillByForm(page, { Provider: 'MSEDCL', 'Expected amount': '2,000', 'Due day': '20' });
  const billRow = page.getByRole('button', { name: 'MSEDCL' });
  await expect(billRow).toContainText('Due in 5 days');

  await phone.deliverSms(buildPaymentSms({ payee: 'MSEDCL', rupees: 2150 }));

  await expect(billRow).toContainText('Paid on 15 Jan');
  await expect(billRow).toContainText('₹2,150');
});

test('acceptance check 8: Radar offers a bill pre-filled with a gas payment of ₹900', async ({
  page,
  phone,
}) => {
  await phone.deliverSms(buildPaymentSms({ payee: 'GUJARAT GAS LTD', rupees: 900 }));
  await openBillsTab(page);

  await page.getByRole('button', { name: '+ Add bill' }).click();

  await expect(page.getByRole('textbox', { name: 'Expected amount' })).toHaveValue('900');
  await expect(page.getByRole('textbox', { name: 'Provider' })).toHaveValue('Gujarat Gas');
  await expect(page.getByRole('button', { name: /Usually paid from: .*8120/ })).toBeVisible();
});
