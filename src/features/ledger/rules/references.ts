const MIN_REFERENCE_LENGTH = 6;
const INSTANT_RAIL = /(?<![a-z])(?:upi|imps|mmt)/i;
/** A retrieval reference number. Twelve digits before an @ are a phone number in a handle. */
const RRN = /(?<![a-z\d])\d{12}(?![a-z\d@])/i;
const TRANSFER_REFERENCE = /\b(?:[a-z]{4}[a-z\d]{1,2}\d{10,17}|n\d{15})\b/i;
const LABELLED_REFERENCE = /\bref(?: ?no)?[#.: ]+([a-z\d]+)/i;

/** Returns null for a placeholder such as "0000", "-" or "TRANSFER TO 123". */
export function normalizeReference(text: string | null | undefined): string | null {
  const reference =
    text
      ?.trim()
      .toUpperCase()
      .replace(/^0+(?=.{12})/, '') ?? '';
  const isUsable =
    reference.length >= MIN_REFERENCE_LENGTH && /[1-9]/.test(reference) && !/\s/.test(reference);
  return isUsable ? reference : null;
}

/** The number that both banks of a UPI or IMPS payment print, in alerts and in statements. */
export function findRrn(narration: string): string | undefined {
  return INSTANT_RAIL.test(narration) ? RRN.exec(narration)?.[0] : undefined;
}

export function findReference(narration: string): string | null {
  return normalizeReference(
    findRrn(narration) ??
      (/neft|rtgs/i.test(narration) ? TRANSFER_REFERENCE.exec(narration)?.[0] : undefined) ??
      LABELLED_REFERENCE.exec(narration)?.[1],
  );
}
