import { expect, it } from 'vitest';

import { createCardFixture } from '../../../../test/support/createCardFixture';

it.each([
  ['a stated date', '2026-03-20', { statementDate: '2026-03-16', dueDate: '2026-04-03' }, 16, 18],
  ['a message on the day', '2026-03-16', { dueDate: '2026-04-05' }, 16, 20],
  ['a message on the next day', '2026-03-17', { dueDate: '2026-04-05' }, 16, 20],
  ['a short time to pay', '2026-03-17', { dueDate: '2026-03-31' }, 16, 15],
  ['a reminder', '2026-04-02', { isReminder: true, dueDate: '2026-04-05' }, 16, 20],
  ['a repeat near the due date', '2026-04-02', { dueDate: '2026-04-05' }, 16, 20],
  ['28 February, erring early', '2026-03-01', { statementDate: '2026-02-28' }, 28, 20],
])('infers the cycle from %s', async (...[, arrivalDate, fields, statementDay, dueOffsetDays]) => {
  const card = await createCardFixture({ statementDay: null });
  await card.addStatementNotice(arrivalDate, fields);
  expect(await card.getDetail('2026-05-02')).toMatchObject({ statementDay, dueOffsetDays });
});

it('takes the limit from a statement file', async () => {
  const card = await createCardFixture();
  await card.addStatementNotice('2026-03-11', { origin: 'import', creditLimit: 2_00_000_00 });
  expect((await card.getDetail('2026-03-12')).limit).toBe(2_00_000_00);
});

it('prefers stored terms to inferred ones', async () => {
  const card = await createCardFixture({ limit: 90_000_00 });
  await card.addStatementNotice('2026-03-17', { dueDate: '2026-04-05', creditLimit: 2_00_000_00 });
  expect(await card.getDetail('2026-03-18')).toMatchObject({ statementDay: 10, limit: 90_000_00 });
});
