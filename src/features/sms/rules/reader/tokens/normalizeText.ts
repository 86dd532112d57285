const IRREGULAR_TEXT = /[^\n -~]| [ ?]|^\?/;
const NON_ASCII = /[^\t\n\r -~]/;
/** A gateway that lacks the rupee sign sends a question mark. A longer number is a phone number. */
const LOST_RUPEE_SIGN = /(^| )\?(?=\d{1,8}(?!\d))/g;

function normalizeCharacters(body: string): string {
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

/** Replaces styled letters, typographic punctuation and runs of spaces with their plain forms. */
export function normalizeText(body: string): string {
  if (!IRREGULAR_TEXT.test(body)) return body;
  const text = NON_ASCII.test(body) ? normalizeCharacters(body) : body;
  return text.replace(/[ \t\r]{2,}|[\t\r]/g, ' ').replace(LOST_RUPEE_SIGN, '$1₹');
}
