const NON_ASCII = /[^\0-\x7f]/;

/** Replaces styled letters and typographic punctuation with their plain forms. */
export function normalizeText(body: string): string {
  if (!NON_ASCII.test(body)) return body;
  return (
    body
      .normalize('NFKC')
      .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
      .replace(/[‘’]/g, "'")
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replaceAll('।', '.')
      // The only letter whose lower case is longer, which would shift token offsets.
      .replaceAll('İ', 'I')
  );
}
