import { Inline } from '../../../ui/layout';
import { StatusLabel } from '../../../ui/StatusLabel';
import type { Tone } from '../../../ui/theme/tokens';
import type { Outcome } from '../rules/finding';
import type { Flag, FlagStatus } from '../rules/flags';

const OUTCOME_LABELS: Record<Outcome, { label: string; tone: Tone }> = {
  owed: { label: 'Owed to you', tone: 'moneyIn' },
  query: { label: 'Query for the bank', tone: 'dueSoon' },
  disclosed: { label: 'Disclosed cost', tone: 'muted' },
};

const STATUS_LABELS: Record<Exclude<FlagStatus, 'open'>, { label: string; tone: Tone }> = {
  watching: { label: 'Watching', tone: 'muted' },
  drafted: { label: 'Drafted', tone: 'accent' },
  sent: { label: 'Sent', tone: 'accent' },
  resolved: { label: 'Resolved', tone: 'moneyIn' },
  dismissed: { label: 'Dismissed', tone: 'muted' },
};

export function FlagLabels({ flag }: { flag: Flag }) {
  const hasOutcome = flag.status !== 'watching' && flag.status !== 'resolved';
  return (
    <Inline>
      {hasOutcome ? <StatusLabel {...OUTCOME_LABELS[flag.outcome]} /> : null}
      {flag.status === 'open' ? null : <StatusLabel {...STATUS_LABELS[flag.status]} />}
    </Inline>
  );
}
