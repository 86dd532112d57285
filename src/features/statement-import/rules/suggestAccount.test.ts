import { expect, test } from 'vitest';

import { buildAccount } from '../../../../test/support/records';
import { suggestAccount } from './suggestAccount';

const detected = { issuerId: null, type: 'card', digits: '7719' };

test("the file's type replaces a type that was only assumed", () => {
  const account = buildAccount({ type: 'bank', isTypeAssumed: true, digits: ['7719'] });
  expect(suggestAccount([account], detected, { now: 0 })).toEqual({
    ...account,
    type: 'card',
    isTypeAssumed: false,
  });
});

test('the user must choose when two accounts have the digits', () => {
  const accounts = ['rbl', 'yes'].map((issuerId) =>
    buildAccount({ id: issuerId, issuerId, type: 'card', digits: ['7719'] }),
  );
  expect(suggestAccount(accounts, detected, { now: 0 })).toBeNull();
});
