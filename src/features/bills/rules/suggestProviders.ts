import { uniq } from 'es-toolkit';

import { listKnownMerchants } from '../../merchants/rules/knownMerchants';
import { listProviders } from '../../merchants/rules/providers';
import { toMerchantKey } from '../../merchants/rules/words';

const MIN_SEARCH_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 4;

/** The known names that continue `text`, utility providers first. None once a name is complete. */
export function suggestProviders(text: string): string[] {
  const prefix = toMerchantKey(text);
  if (prefix.length < MIN_SEARCH_LENGTH) return [];
  const providers = listProviders().filter(({ id, aliases }) =>
    [id, ...aliases].some((spelling) => spelling.replaceAll(' ', '').startsWith(prefix)),
  );
  const merchants = listKnownMerchants().filter(({ key }) => key.startsWith(prefix));
  const names = uniq([...providers, ...merchants].map(({ name }) => name));
  return names.includes(text.trim()) ? [] : names.slice(0, MAX_SUGGESTION_COUNT);
}
