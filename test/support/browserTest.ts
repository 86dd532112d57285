import { expect } from '@playwright/test';

import { updateSettings } from '../../src/db/settings';
import type { PermissionResult } from '../../src/device/permissions';
import { completeOnboarding } from '../../src/features/onboarding/completeOnboarding';
import { scanHistory } from '../../src/features/sms/inbox/scanHistory';
import { listAllowedHeaders } from '../../src/features/sms/rules/senders';
import type { Instant } from '../../src/model/dates';
import { DEFAULT_SMS_SETTINGS } from '../../src/model/settings/smsSettings';
import { DEFAULT_START_TIME } from '../fakes/fakeClock';
import { createRemotePhone, type RemotePhone } from './remotePhone';
import { testWithSharedPage } from './sharedPage';

interface PhoneOptions {
  /** The clock stays at this instant until the test moves it. */
  startTime: Instant;
  /** The initial state of both permissions. */
  initialPermission: PermissionResult;
  isOnboarded: boolean;
  isPro: boolean;
  isAppOpen: boolean;
  /** The months of the sample inbox that are scanned before the test. */
  sampleMonthCount: number;
}

interface PhoneFixtures {
  phone: RemotePhone;
  /** Page errors, console errors and external requests. Any that remains fails the test. */
  pageErrors: string[];
}

export const test = testWithSharedPage.extend<PhoneOptions & PhoneFixtures>({
  startTime: [DEFAULT_START_TIME, { option: true }],
  initialPermission: ['granted', { option: true }],
  isOnboarded: [true, { option: true }],
  isPro: [false, { option: true }],
  isAppOpen: [true, { option: true }],
  sampleMonthCount: [0, { option: true }],

  pageErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(`page error: ${error.stack}`));
      page.on('console', (message) => {
        if (message.type() === 'error') errors.push(`console error: ${message.text()}`);
      });
      page.on('request', (request) => {
        const { hostname } = new URL(request.url());
        // The hostname of a blob: or data: URL is empty.
        if (!['localhost', ''].includes(hostname))
          errors.push(`external request: ${request.url()}`);
      });
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  phone: [
    async (
      { page, startTime, initialPermission, isOnboarded, isPro, isAppOpen, sampleMonthCount },
      provide,
    ) => {
      if (page.url() === 'about:blank') await page.goto('/');
      const phone = createRemotePhone(page);
      await phone.setTime(startTime);
      await phone.setPermission('sms', initialPermission);
      await phone.setPermission('notifications', initialPermission);
      if (isOnboarded) {
        await phone.runAction(completeOnboarding);
        await phone.setAllowedHeaders(listAllowedHeaders(DEFAULT_SMS_SETTINGS));
      }
      if (isPro) {
        await phone.completePurchase();
        await phone.runWrite(updateSettings<'entitlement'>, 'entitlement', { isPro: true });
      }
      if (sampleMonthCount > 0) {
        await phone.loadSampleInbox({ monthCount: sampleMonthCount });
        await phone.runAction(scanHistory, { monthCount: sampleMonthCount });
      }
      if (isAppOpen) await phone.openApp();
      await provide(phone);
    },
    { auto: true },
  ],
});

export { expect };
