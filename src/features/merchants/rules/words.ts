// Combining marks and Indic scripts are word characters, so that a name in Hindi keeps a key.
const WORD = /[a-z\u00df-\u036f\u0900-\u0dff]+|\d+/g;
const APOSTROPHE = /['’]/g;
const CAMEL_CASE_BOUNDARY = /([a-z])(?=[A-Z])/g;

/** "GooglePlay 24x7" becomes google, play, 24, x, 7. */
export function splitWords(text: string): string[] {
  const spacedText = text.replace(APOSTROPHE, '').replace(CAMEL_CASE_BOUNDARY, '$1 ');
  return spacedText.toLowerCase().match(WORD) ?? [];
}

export function toMerchantKey(name: string): string {
  return splitWords(name).join('');
}
