import { compact, sortBy, uniqBy } from 'es-toolkit';

import { formatDate } from '../../../model/dateFormats';
import { GST_PERCENT } from '../../../model/gst';
import { getIssuer, type Issuer } from '../../../model/issuers';
import { formatRupees } from '../../../model/money';
import type { ResolvedCard } from '../../cards/rules/resolveCard';
import { DIRECTIONS, PROVISIONS } from '../data/directions';
import { GROUNDS } from '../data/grounds';
import type { AuditRow, Finding } from './finding';
import type { Flag } from './flags';
import { getChargeName } from './flagText';
import { REPLY_WAIT_DAYS } from './followUp';

const UNNAMED_DIRECTIONS =
  'Reserve Bank of India’s Directions on the issuance and conduct of credit cards';
const COMPLAINT_CLOSING = `Please register this as a complaint, send me its number, and reply within ${REPLY_WAIT_DAYS} days. If it is not resolved by then, my next step is the RBI Ombudsman.`;

function getCardIssuer({ account }: ResolvedCard): Issuer | null {
  return account.issuerId === null ? null : getIssuer(account.issuerId);
}

export function getGrievanceEmail(card: ResolvedCard): string | null {
  return card.grievanceEmail ?? getCardIssuer(card)?.grievanceEmail ?? null;
}

/** Whether "I received no notice" is relevant. The email says so only if the user confirms it. */
export function dependsOnNotice({ ground }: Finding): boolean {
  return GROUNDS[ground].provisions.includes('consent');
}

/** Text from a statement must not start a line of its own, which in a subject would be a header. */
function toSingleLine(text: string): string {
  return text.replace(/[\s\u0085]+/g, ' ').trim();
}

function describeRow({ date, description, merchant, amount, direction, ref }: AuditRow): string {
  const text = description || merchant;
  return toSingleLine(
    compact([
      `- ${formatDate(date)}`,
      text,
      `${formatRupees(amount)}${direction === 'credit' ? ' credited' : ''}`,
      ref && !text.includes(ref) && `reference ${ref}`,
    ]).join(', '),
  );
}

function describeCharge(flag: Flag): string {
  return flag.amount === 0
    ? 'the GST on a fuel surcharge'
    : `the ${getChargeName(flag).toLowerCase()}`;
}

function describeSum({ amount, gst, total }: Flag): string {
  if (amount === 0) return `Amount to reverse: ${formatRupees(gst)} of GST.`;
  return `Amount to reverse: ${formatRupees(amount)}, plus ${formatRupees(gst)} of GST at ${GST_PERCENT}%, ${formatRupees(total)} in all.`;
}

/** Cites the directions that applied to this kind of issuer on the date of the charge. */
function citeDirections({ card, charge, ground }: Flag): string {
  const regulatoryClass = getCardIssuer(card)?.regulatoryClass ?? 'other';
  const directions = DIRECTIONS.find(
    ({ regulatoryClasses, effectiveFrom }) =>
      regulatoryClasses.includes(regulatoryClass) && effectiveFrom <= charge.date,
  );
  const reference = directions?.reference ? ` (${directions.reference})` : '';
  const lines = GROUNDS[ground].provisions.map((provision) => {
    const paragraph = directions?.paragraphs?.[provision];
    return `- ${PROVISIONS[provision]}${paragraph ? ` (paragraph ${paragraph})` : ''}.`;
  });
  return [`I rely on the ${directions?.title ?? UNNAMED_DIRECTIONS}${reference}:`, ...lines].join(
    '\n',
  );
}

/** The rows that prove `finding`, oldest first. */
export function listEvidence({ purchase, charge, relatedRows }: Finding): AuditRow[] {
  return sortBy(
    uniqBy(compact([purchase, charge, ...relatedRows]), ({ id }) => id),
    ['date'],
  );
}

export function composeEmail(flag: Flag) {
  const { card, charge, purchase, decision } = flag;
  const [digits] = card.account.digits;
  const cardText = digits ? `credit card ending ${digits}` : 'credit card';
  const ref = charge.ref ?? purchase?.ref;
  const isComplaint = flag.outcome !== 'disclosed';
  const subjectParts = [
    `Request to reverse ${formatRupees(flag.total)}: ${getChargeName(flag)}`,
    purchase?.merchant,
    formatDate(charge.date),
    cardText,
    ref && `reference ${ref}`,
  ];
  const paragraphs = [
    'Dear Sir or Madam,',
    `I am writing about ${describeCharge(flag)} billed to my ${compact([getCardIssuer(card)?.name, cardText]).join(' ')}. My records show:`,
    listEvidence(flag).map(describeRow).join('\n'),
    flag.reason,
    dependsOnNotice(flag) && decision.isNoticeDenied && 'I received no notice of this charge.',
    GROUNDS[flag.ground].buildRequest(describeCharge(flag)),
    describeSum(flag),
    isComplaint && citeDirections(flag),
    isComplaint && COMPLAINT_CLOSING,
    'Yours faithfully,',
  ];
  return {
    recipients: compact([getGrievanceEmail(card)]),
    subject: toSingleLine(compact(subjectParts).join(', ')),
    body: compact(paragraphs).join('\n\n'),
  };
}
