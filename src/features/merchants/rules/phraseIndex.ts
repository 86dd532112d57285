const MAX_PHRASE_WORD_COUNT = 5;

/** Keys are phrases without spaces, so that GOOGLEPLAY and GOOGLE PLAY are one entry. */
type PhraseIndex<Value> = ReadonlyMap<string, Value>;

/** Finds the whole-word phrases of `index` in `words`, left to right. The longest phrase wins. */
export function findPhrases<Value>(words: readonly string[], index: PhraseIndex<Value>): Value[] {
  const values: Value[] = [];
  let start = 0;
  while (start < words.length) {
    let longestValue: Value | undefined;
    let nextStart = start + 1;
    let phrase = '';
    const limit = Math.min(words.length, start + MAX_PHRASE_WORD_COUNT);
    for (let end = start; end < limit; end += 1) {
      phrase += words[end] ?? '';
      const value = index.get(phrase);
      if (value !== undefined) {
        longestValue = value;
        nextStart = end + 1;
      }
    }
    if (longestValue !== undefined) values.push(longestValue);
    start = nextStart;
  }
  return values;
}
