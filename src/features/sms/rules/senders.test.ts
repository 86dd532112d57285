import { describe, expect, test } from 'vitest';

import { DEFAULT_SMS_SETTINGS } from '../../../model/settings/smsSettings';
import { listAllowedHeaders, parseSenderHeader } from './senders';

describe('parseSenderHeader', () => {
  test.each(['VM-HDFCBK-S', 'AD-HDFCBK', 'HDFCBK-T', 'hdfcbk', 'JKHDFCBK', ' VM-HdfcBk-P '])(
    'finds the header of %s',
    (sender) => {
      expect(parseSenderHeader(sender)).toBe('HDFCBK');
    },
  );

  test.each(['+919000000001', '9000000001', '56767', 'VM-567678', ''])('rejects "%s"', (sender) => {
    expect(parseSenderHeader(sender)).toBeNull();
  });

  test('returns every shipped header unchanged', () => {
    const headers = listAllowedHeaders({ ...DEFAULT_SMS_SETTINGS, areBillersEnabled: true });
    expect(headers.map((header) => parseSenderHeader(`VM-${header}-S`))).toEqual(headers);
  });
});

describe('listAllowedHeaders', () => {
  test('excludes billers by default', () => {
    expect(listAllowedHeaders(DEFAULT_SMS_SETTINGS)).not.toContain('BESCOM');
  });

  test('includes billers once they are enabled', () => {
    expect(listAllowedHeaders({ ...DEFAULT_SMS_SETTINGS, areBillersEnabled: true })).toContain(
      'BESCOM',
    );
  });

  test('includes a header that the user added', () => {
    expect(listAllowedHeaders({ ...DEFAULT_SMS_SETTINGS, addedHeaders: ['MYCOOP'] })).toContain(
      'MYCOOP',
    );
  });

  test('excludes a header that the user removed', () => {
    expect(
      listAllowedHeaders({ ...DEFAULT_SMS_SETTINGS, removedHeaders: ['HDFCBK'] }),
    ).not.toContain('HDFCBK');
  });
});
