import { listIssuers } from '../../../../model/issuers';
import type { Term } from './term';

export const ISSUER_TERMS: readonly Term[] = listIssuers().map(
  ({ id, name, shortName, aliases = [] }) => ({
    tag: 'issuer',
    issuerId: id,
    phrases: [name, name.replaceAll(' ', ''), shortName, ...aliases].map((text) =>
      text.toLowerCase().replace(/\W+/g, ' '),
    ),
  }),
);
