import { setLockEnabled } from '../../src/features/lock/appLock';
import { DEBIT_SMS } from '../fixtures/messages';
import { expect, test } from '../support/browserTest';

for (const leave of ['sendAppToBackground', 'closeApp']) {
  test(`acceptance check 12: two minutes after ${leave}, the prompt comes before any data`, async ({
    page,
    phone,
  }) => {
    const visibleAmounts = page.getByText('₹450').filter({ visible: true });
    await phone.deliverSms(DEBIT_SMS);
    await phone.runAction(setLockEnabled, { isEnabled: true });
    await phone.closeApp();
    await phone.openApp();
    await expect(visibleAmounts.first()).toBeVisible();
    await phone.setSystemDialogsEnabled(true);

    await phone[leave]();
    await phone.advanceTime(120_000);
    await phone.openApp();

    await expect(page.getByText('Your ledger is locked')).toBeVisible();
    await expect(visibleAmounts).toHaveCount(0);
    await page.getByRole('button', { name: /passcode/i }).click();
    await expect(visibleAmounts.first()).toBeVisible();
  });
}
