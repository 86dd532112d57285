import { useToday } from '../../../../hooks/useToday';
import { Button } from '../../../../ui/Button';
import { Headline } from '../../../../ui/Headline';
import { Block } from '../../../../ui/layout';
import { StatusLabel } from '../../../../ui/StatusLabel';
import type { AgendaEntry } from '../../rules/agenda';
import { formatPeriodName } from '../../rules/labels';
import { isUnpaid } from '../../rules/resolveBill';
import { describePeriod } from '../describePeriod';

export function PeriodHeadline({ bill, period, onUpdate }: AgendaEntry & { onUpdate: () => void }) {
  const { tone, detail } = describePeriod(period, useToday());
  const periodName = formatPeriodName(bill, period);
  return (
    <>
      <Headline
        label={period.isEstimate ? `Expected for ${periodName}` : periodName}
        value={period.amount}
        isRounded={period.isEstimate}
      >
        <StatusLabel label={detail} tone={tone} />
      </Headline>
      {isUnpaid(period) ? (
        <Block>
          <Button label="Mark as paid or skip" onPress={onUpdate} />
        </Block>
      ) : null}
    </>
  );
}
