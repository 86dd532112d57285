import { useAppNavigation } from '../../../../hooks/navigation';
import { formatWholeRupees } from '../../../../model/money';
import { Button } from '../../../../ui/Button';
import { Block, Inline } from '../../../../ui/layout';
import { Section } from '../../../../ui/Section';
import { Text } from '../../../../ui/Text';
import { ValueRow } from '../../../../ui/ValueRow';
import { deleteBill, pauseBill, resumeBill } from '../../actions/billActions';
import { BILL_TYPES } from '../../data/billTypes';
import type { BillDetail } from '../../queries/getBillDetail';
import { formatCadence } from '../../rules/labels';
import { useBillAction } from '../useBillAction';

export function BillSettingsSection({ detail }: { detail: BillDetail }) {
  const { bill, expectedAmount, accountName } = detail;
  const navigation = useAppNavigation();
  const pause = useBillAction(pauseBill, 'Bill paused');
  const resume = useBillAction(resumeBill, 'Bill resumed');
  const remove = useBillAction(deleteBill, 'Bill deleted. Its transactions are kept.', () =>
    navigation.goBack(),
  );
  return (
    <Section title="About this bill">
      <ValueRow label="Type" value={BILL_TYPES[bill.type].label} />
      <ValueRow label="Repeats" value={formatCadence(bill.schedule)} />
      <ValueRow
        label="Expected amount"
        value={`${formatWholeRupees(expectedAmount)} ± ${bill.tolerancePct}%`}
      />
      {bill.consumerNo ? (
        <ValueRow label="Consumer number" value={<Text selectable>{bill.consumerNo}</Text>} />
      ) : null}
      {accountName ? <ValueRow label="Usually paid from" value={accountName} /> : null}
      <Block>
        <Inline>
          <Button
            isExpanded
            variant="secondary"
            label={bill.active ? 'Pause' : 'Resume'}
            onPress={() => (bill.active ? pause : resume).run(bill.id)}
          />
          <Button
            isExpanded
            isDestructive
            variant="secondary"
            label="Delete"
            onPress={() => remove.run(bill.id)}
          />
        </Inline>
      </Block>
    </Section>
  );
}
