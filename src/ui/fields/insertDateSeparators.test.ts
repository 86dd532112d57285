import { expect, it } from 'vitest';

import { insertDateSeparators } from './insertDateSeparators';

it('separates digits that are typed one at a time', () => {
  const text = [...'08012027'].reduce((typedText, digit) =>
    insertDateSeparators(typedText + digit),
  );

  expect(text).toBe('08/01/2027');
});

it.each(['08', '08/', '08/01', '8.1.27', '2027-01-08', '8 Jan 2027'])(
  'leaves "%s" unchanged',
  (text) => {
    expect(insertDateSeparators(text)).toBe(text);
  },
);
