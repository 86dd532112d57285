import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it, vi } from 'vitest';

import { DEBIT_SMS } from '../../../test/fixtures/messages';
import { createTestApp } from '../../../test/support/createTestApp';
import { DAY_MS } from '../../model/dates';
import { catchUpInbox } from '../sms/inbox/catchUpInbox';
import { getRecoveryCode, recoverWithCode, setLockEnabled } from './appLock';
import { deleteAllData } from './deleteAllData';

async function createAppWithTransaction() {
  const app = await createTestApp();
  await app.deliverSms(DEBIT_SMS);
  return app;
}

async function countTransactions({ session }) {
  const { database } = session.getLedgerState();
  return (await database.read((reader) => reader.findRecords('transactions'))).length;
}

const getStatus = (app) => app.session.getLedgerState().status;

describe('setLockEnabled', () => {
  it('leaves no ungated copy of the secret', async () => {
    const app = await createTestApp();

    await setLockEnabled(app.context, { isEnabled: true });

    expect(app.phone.listKeychainNames()).toEqual(['ledger-secret-gated']);
  });

  it('keeps the lock off when the gated entry cannot be read back', async () => {
    const app = await createTestApp();
    app.phone.queueBiometricResponses('approve', 'cancel');

    await expect(setLockEnabled(app.context, { isEnabled: true })).rejects.toThrow(
      'could not confirm',
    );

    expect(app.phone.listKeychainNames()).toEqual(['ledger-secret']);
  });

  it('refuses on a phone with no screen lock', async () => {
    const app = await createTestApp();
    app.phone.removeScreenLock();

    await expect(setLockEnabled(app.context, { isEnabled: true })).rejects.toThrow('screen lock');
  });

  it('opens without a prompt after the lock is disabled', async () => {
    const app = await createAppWithTransaction();
    await setLockEnabled(app.context, { isEnabled: true });

    await setLockEnabled(app.context, { isEnabled: false });
    await app.restart();

    expect(await countTransactions(app)).toBe(1);
  });
});

describe('recovery', () => {
  async function createAppWithLostKey() {
    const app = await createAppWithTransaction();
    const code = await getRecoveryCode(app.context);
    await setLockEnabled(app.context, { isEnabled: true });
    app.phone.removeScreenLock();
    await app.restart();
    return { app, code };
  }

  it('opens all data with the recovery code', async () => {
    const { app, code } = await createAppWithLostKey();

    await recoverWithCode(app.session, code.toLowerCase());
    await app.restart();

    expect(await countTransactions(app)).toBe(1);
  });

  it('stays in recovery after a wrong code', async () => {
    const { app } = await createAppWithLostKey();

    await expect(recoverWithCode(app.session, 'A'.repeat(24))).rejects.toThrow('does not open');

    expect(getStatus(app)).toBe('keyMissing');
  });

  it('stays in recovery when an alert arrives', async () => {
    const app = await createTestApp();
    await setLockEnabled(app.context, { isEnabled: true });
    await app.restart();
    // On a phone the entry still exists after its key is invalidated.
    vi.spyOn(app.phone.device.keychain, 'readSecret').mockResolvedValueOnce({ status: 'missing' });
    await app.session.unlockLedger();

    await app.deliverSms(DEBIT_SMS);

    expect(getStatus(app)).toBe('keyMissing');
  });

  it('still captures alerts after the whole keychain is lost', async () => {
    const app = await createAppWithTransaction();
    app.phone.clearKeychain();
    await app.restart();

    await app.deliverSms({ ...DEBIT_SMS, body: DEBIT_SMS.body.replace('450', '75') });

    expect(app.phone.listNotifications()[0].title).toBe('₹75 paid to Kamath Corner');
  });

  async function createAppWithDamagedFile() {
    const app = await createTestApp();
    await app.close();
    writeFileSync(join(app.directory, 'ledger.db'), 'damaged'.repeat(1000));
    await app.restart();
    return app;
  }

  it('does not replace a damaged file by itself', async () => {
    const app = await createAppWithDamagedFile();

    expect(getStatus(app)).toBe('unreadable');
    expect(readFileSync(join(app.directory, 'ledger.db'), 'utf8')).toContain('damaged');
  });

  it('archives a damaged file when the user starts again', async () => {
    const app = await createAppWithDamagedFile();

    await app.session.replaceLedger();

    expect(getStatus(app)).toBe('open');
    expect(readFileSync(join(app.directory, 'ledger-archive-0.db'), 'utf8')).toContain('damaged');
  });
});

describe('deleteAllData', () => {
  it('replaces the key', async () => {
    const app = await createTestApp();
    const previousCode = await getRecoveryCode(app.context);

    await deleteAllData(app);

    expect(await getRecoveryCode(app.context)).not.toBe(previousCode);
  });

  it('deletes the capture queue and its key', async () => {
    const app = await createAppWithTransaction();

    await deleteAllData(app);

    expect([...readdirSync(app.directory), ...app.phone.listKeychainNames()].join()).not.toContain(
      'capture',
    );
  });

  it('cancels notifications and reminders', async () => {
    const app = await createAppWithTransaction();
    const body =
      'Statement for HDFC Bank Credit Card XX5530: Total due Rs.9,120.00. Pay by 04-02-2027.';
    await app.deliverSms({ ...DEBIT_SMS, body });
    expect(app.phone.listScheduledNotifications()).not.toEqual([]);

    await deleteAllData(app);

    expect([...app.phone.listNotifications(), ...app.phone.listScheduledNotifications()]).toEqual(
      [],
    );
  });

  it('is not undone by the next catch-up', async () => {
    const app = await createAppWithTransaction();
    await deleteAllData(app);
    await app.restart();

    await catchUpInbox(app.context);
    app.phone.advanceTime(DAY_MS);
    await catchUpInbox(app.context);

    expect(await countTransactions(app)).toBe(0);
  });
});
