const PLAIN_ASCII = /^[\n -~]*$/;

/** Replaces styled letters, typographic punctuation and runs of spaces with their plain forms. */
export function normalizeText(body: string): string {
  if (PLAIN_ASCII.test(body) && !body.includes('  ')) return body;
  return (
    body
      .normalize('NFKC')
      .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
      .replace(/[‘’]/g, "'")
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/[ \t\r]+/g, ' ')
      .replaceAll('।', '.')
      // The only letter whose lower case is longer, which would shift token offsets.
      .replaceAll('İ', 'I')
  );
}
