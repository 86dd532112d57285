import { expect, it } from 'vitest';

import { createAuditFixture } from '../../../../test/support/createAuditFixture';
import { decideFlag } from '../actions/decideFlag';
import { selectGroup, sumFlags } from './flags';

it.each([
  ['open', 82_60],
  ['drafted', 82_60],
  ['sent', 0],
  ['resolved', 0],
  ['dismissed', 0],
] as const)(
  'a claim that is %s adds %i paise to the amount to claim',
  async (status, expectedAmount) => {
    const card = await createAuditFixture();
    await card.importLines('2026-03-07,DCC MARKUP,70.00,');
    const [flag] = await card.listFlags();
    await decideFlag(card.app.context, { id: flag!.id, status });
    expect(sumFlags(selectGroup(await card.listFlags(), 'claims'))).toBe(expectedAmount);
  },
);
