import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function listSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode runs in the page itself, where the default opens a second one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Fails on a serious or critical axe violation. It retries, since a fade-in lowers contrast. */
export async function expectAccessible(page: Page): Promise<void> {
  await expect.poll(() => listSeriousViolations(page)).toEqual([]);
}
