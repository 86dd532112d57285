import { ISSUERS, type Issuer } from './data/issuerTable';

export type { Issuer };

/** The issuer id of a pasted message that names no issuer. */
export const UNKNOWN_ISSUER_ID = 'unknown';

export function listIssuers(): readonly Issuer[] {
  return ISSUERS;
}

export function listIssuerHeaders(issuer: Issuer): string[] {
  return [...issuer.headers, ...(issuer.cardHeaders ?? [])];
}

const ISSUERS_BY_ID = new Map(ISSUERS.map((issuer) => [issuer.id, issuer]));
const ISSUERS_BY_HEADER = new Map(
  ISSUERS.flatMap((issuer) => listIssuerHeaders(issuer).map((header) => [header, issuer] as const)),
);

/** Returns null for an id outside the table, such as a header that the user added. */
export function getIssuer(id: string): Issuer | null {
  return ISSUERS_BY_ID.get(id) ?? null;
}

/** `header` is in upper case, without the operator prefix and the suffix. */
export function findIssuerByHeader(header: string): Issuer | null {
  return ISSUERS_BY_HEADER.get(header) ?? null;
}
