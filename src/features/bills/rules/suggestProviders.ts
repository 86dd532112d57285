import { uniq } from 'es-toolkit';

import { listKnownMerchants } from '../../merchants/rules/knownMerchants';
import { listProviders } from '../../merchants/rules/providers';
import { toMerchantKey } from '../../merchants/rules/words';

const MIN_SEARCH_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

/** The known names that continue `text`, utility providers first. None once a name is complete. */
export function suggestProviders(text: string): string[] {
  const prefix = toMerchantKey(text);
  if (prefix.length < MIN_SEARCH_LENGTH) return [];
  const isContinuation = (spelling: string) => spelling.replaceAll(' ', '').startsWith(prefix);
  const matches = [
    ...listProviders().filter(({ id }) => isContinuation(id)),
    ...listProviders().filter(({ aliases }) => aliases.some(isContinuation)),
    ...listKnownMerchants().filter(({ key }) => isContinuation(key)),
  ];
  const names = uniq(matches.map(({ name }) => name));
  return names.includes(text.trim()) ? [] : names.slice(0, MAX_SUGGESTION_COUNT);
}
