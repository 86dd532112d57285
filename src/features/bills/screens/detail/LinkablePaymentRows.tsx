import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useToday } from '../../../../hooks/useToday';
import { formatDate } from '../../../../model/dateFormats';
import type { BillType } from '../../../../model/records/bill';
import { Amount } from '../../../../ui/Amount';
import { EmptyState } from '../../../../ui/EmptyState';
import { QueryResult } from '../../../../ui/QueryResult';
import { Row } from '../../../../ui/Row';
import { linkPayment } from '../../actions/periodActions';
import { BILL_TYPES } from '../../data/billTypes';
import { listLinkablePayments } from '../../queries/listLinkablePayments';
import { formatBillName } from '../../rules/labels';
import type { ResolvedPeriod } from '../../rules/resolveBill';
import { useBillAction } from '../useBillAction';

export function LinkablePaymentRows({
  billType,
  period,
  onDone,
}: {
  billType: BillType;
  period: ResolvedPeriod;
  onDone: () => void;
}) {
  const query = useDatabaseQuery(
    listLinkablePayments,
    { dueDate: period.dueDate, amount: period.amount, category: BILL_TYPES[billType].category },
    useToday(),
  );
  const link = useBillAction(linkPayment, 'Payment linked', onDone);
  return (
    <QueryResult query={query}>
      {(payments) =>
        payments.length === 0 ? (
          <EmptyState
            icon="magnify"
            message="There is no payment near this due date. Add or import it first, or choose Paid elsewhere."
          />
        ) : (
          payments.map(({ id, merchant, date, amount, currentEntry }) => (
            <Row
              key={id}
              title={merchant || 'Unnamed payee'}
              subtitle={
                formatDate(date) +
                (currentEntry ? ` · now pays ${formatBillName(currentEntry.bill)}` : '')
              }
              trailing={amount === null ? null : <Amount value={amount} />}
              onPress={() => link.run(period, id)}
            />
          ))
        )
      }
    </QueryResult>
  );
}
