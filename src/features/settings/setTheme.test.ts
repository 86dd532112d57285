import { expect, test } from 'vitest';

import { createTestApp } from '../../../test/support/createTestApp';
import { updateSettings } from '../../db/settings';
import { getActiveTheme } from './getActiveTheme';
import { setTheme } from './setTheme';

function setEntitlement(app, entitlement) {
  return app.database.write((writer) => updateSettings(writer, 'entitlement', entitlement));
}

async function createAppWithLapsedTheme() {
  const app = await createTestApp();
  await setEntitlement(app, { isPro: true });
  await setTheme(app.context, 'forest');
  await setEntitlement(app, { isPro: false });
  return app;
}

test('the free tier cannot choose a premium theme', async () => {
  const app = await createTestApp();
  await expect(setTheme(app.context, 'midnight')).rejects.toThrow('This theme comes with Pro.');
});

test('a premium theme falls back to dark when Pro lapses', async () => {
  const app = await createAppWithLapsedTheme();
  expect(await app.runQuery(getActiveTheme)).toBe('dark');
});

test('a premium theme returns with Pro', async () => {
  const app = await createAppWithLapsedTheme();
  await setEntitlement(app, { isPro: true });
  expect(await app.runQuery(getActiveTheme)).toBe('forest');
});
