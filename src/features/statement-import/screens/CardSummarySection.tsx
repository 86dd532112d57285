import { formatDate } from '../../../model/dateFormats';
import { formatCount, formatRupees } from '../../../model/money';
import { Section } from '../../../ui/Section';
import { ValueRow } from '../../../ui/ValueRow';
import type { StatementSummary } from '../rules/summary/readSummary';

export function CardSummarySection({ summary }: { summary: StatementSummary }) {
  const { totalDue, dueDate, limit, points, expiringPoints } = summary;
  if (totalDue === null && dueDate === null && points === null) return null;
  return (
    <Section title="Also saved to your card">
      {totalDue === null ? null : <ValueRow label="Total due" value={formatRupees(totalDue)} />}
      {dueDate ? <ValueRow label="Due date" value={formatDate(dueDate)} /> : null}
      {limit ? <ValueRow label="Credit limit" value={formatRupees(limit)} /> : null}
      {points === null ? null : <ValueRow label="Points" value={formatCount(points)} />}
      {expiringPoints.map((expiry, index) => (
        <ValueRow
          key={index}
          label={`Points that expire by ${formatDate(expiry.expiresOn)}`}
          value={formatCount(expiry.points)}
        />
      ))}
    </Section>
  );
}
