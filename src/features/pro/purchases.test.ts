import { expect, it, vi } from 'vitest';

import { createTestApp } from '../../../test/support/createTestApp';
import { getFeatureAccess } from './getFeatureAccess';
import { buyPro, refreshEntitlement } from './purchases';

const hasPro = async (app) => (await app.runQuery(getFeatureAccess)).oneTapSave;

it('grants Pro and acknowledges the purchase', async () => {
  const app = await createTestApp();

  await buyPro(app.context);

  expect(await hasPro(app)).toBe(true);
  expect(app.phone.getPurchase().isAcknowledged).toBe(true);
});

it.each([
  ['cancel', 'cancelled'],
  ['pending', 'pending'],
])('grants nothing when the store answers %s', async (response, expectedStatus) => {
  const app = await createTestApp();
  app.phone.queuePurchaseResponse(response);

  expect(await buyPro(app.context)).toBe(expectedStatus);
  expect(await hasPro(app)).toBe(false);
});

it('acknowledges again after a failed acknowledgement', async () => {
  const app = await createTestApp();
  vi.spyOn(app.phone.device.billing, 'acknowledgePurchase').mockRejectedValueOnce(
    new Error('offline'),
  );
  await buyPro(app.context);

  await refreshEntitlement(app.context);

  expect(app.phone.getPurchase().isAcknowledged).toBe(true);
});

it('restores a purchase made on another install', async () => {
  const app = await createTestApp();
  app.phone.completePurchase();

  await refreshEntitlement(app.context);

  expect(await hasPro(app)).toBe(true);
});

it('revokes Pro after a refund', async () => {
  const app = await createTestApp();
  await buyPro(app.context);
  app.phone.refundPurchase();

  await refreshEntitlement(app.context);

  expect(await hasPro(app)).toBe(false);
});

it('keeps Pro across a restart while the store is unreachable', async () => {
  const app = await createTestApp();
  await buyPro(app.context);
  app.phone.setStoreReachable(false);
  await app.restart();

  expect(await refreshEntitlement(app.context)).toBe('unreachable');
  expect(await hasPro(app)).toBe(true);
});
