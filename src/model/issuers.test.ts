import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

import { findIssuerByHeader, getIssuer, listIssuerHeaders, listIssuers } from './issuers';

test('no two issuers share an id', () => {
  const ids = listIssuers().map(({ id }) => id);
  expect(uniq(ids)).toEqual(ids);
});

test('no two issuers share a header', () => {
  const headers = listIssuers().flatMap(listIssuerHeaders);
  expect(uniq(headers)).toEqual(headers);
});

test("a merged bank's header belongs to the surviving bank", () => {
  expect(findIssuerByHeader('SYNBNK')?.id).toBe('canara');
});

test('an unknown id has no issuer', () => {
  expect(getIssuer('MYCOOP')).toBeNull();
});
