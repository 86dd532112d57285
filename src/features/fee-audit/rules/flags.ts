import type { IsoDate } from '../../../model/dates';
import { sumPaise, toPaise, type Paise } from '../../../model/money';
import type { FeeFlag } from '../../../model/records/feeFlag';
import type { ResolvedCard } from '../../cards/rules/resolveCard';
import { auditAnnualFees } from './auditAnnualFees';
import { auditFuel } from './auditFuel';
import { auditLateCharges } from './auditLateCharges';
import { auditMarkups } from './auditMarkups';
import type { AuditInput, Finding } from './finding';

export type FlagStatus = FeeFlag['status'] | 'watching';
export type FlagGroup = 'claims' | 'sent' | 'watching' | 'disclosed' | 'resolved' | 'dismissed';

/** A finding, with its card and what the user decided about it. */
export interface Flag extends Finding {
  card: ResolvedCard;
  decision: FeeFlag;
  status: FlagStatus;
  /** The charge with its GST. Once reversed, what was credited. */
  total: Paise;
}

export function createOpenDecision(id: string): FeeFlag {
  return { id, status: 'open', sentOn: null, isNoticeDenied: false };
}

/** Returns null for a charge that the issuer credited in the ordinary course. */
function getStatus(finding: Finding, decision: FeeFlag, today: IsoDate): FlagStatus | null {
  const { reversedOn, watchUntil, outcome } = finding;
  const isWatched = watchUntil !== undefined && (reversedOn ?? today) <= watchUntil;
  if (decision.status !== 'open') return reversedOn ? 'resolved' : decision.status;
  if (reversedOn) return isWatched || outcome === 'disclosed' ? null : 'resolved';
  return isWatched ? 'watching' : 'open';
}

export function auditCard(input: AuditInput, decisionsById: ReadonlyMap<string, FeeFlag>): Flag[] {
  const findings = [auditFuel, auditMarkups, auditAnnualFees, auditLateCharges].flatMap((audit) =>
    audit(input),
  );
  return findings.flatMap((finding) => {
    const decision = decisionsById.get(finding.id) ?? createOpenDecision(finding.id);
    const status = getStatus(finding, decision, input.range.end);
    if (!status) return [];
    const total = finding.reversedOn
      ? finding.creditedAmount
      : toPaise(finding.amount + finding.gst);
    return { ...finding, card: input.card, decision, status, total };
  });
}

/** A drafted claim is still to be claimed, since its email may never have left the phone. */
export function getFlagGroup({ status, outcome }: Flag): FlagGroup {
  if (status === 'watching' || status === 'resolved' || status === 'dismissed') return status;
  if (outcome === 'disclosed') return 'disclosed';
  return status === 'sent' ? 'sent' : 'claims';
}

export function selectGroup(flags: readonly Flag[], group: FlagGroup): Flag[] {
  return flags.filter((flag) => getFlagGroup(flag) === group);
}

export function sumFlags(flags: readonly Flag[]): Paise {
  return sumPaise(flags.map(({ total }) => total));
}
