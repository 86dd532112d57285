import { useState } from 'react';

import { useAppNavigation, type ScreenProps } from '../../../../hooks/navigation';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useToday } from '../../../../hooks/useToday';
import { formatRupees } from '../../../../model/money';
import { EmptyState } from '../../../../ui/EmptyState';
import { Headline } from '../../../../ui/Headline';
import { IconButton } from '../../../../ui/IconButton';
import { QueryResult } from '../../../../ui/QueryResult';
import { Row } from '../../../../ui/Row';
import { Screen } from '../../../../ui/Screen';
import { getBillDetail, type BillDetail } from '../../queries/getBillDetail';
import { buildAgenda } from '../../rules/agenda';
import { toEditableDraft } from '../../rules/billEdits';
import { formatBillName } from '../../rules/labels';
import { listQuestions } from '../../rules/questions';
import type { ResolvedPeriod } from '../../rules/resolveBill';
import { QuestionBanner } from '../QuestionBanner';
import { BillSettingsSection } from './BillSettingsSection';
import { HistorySections } from './HistorySections';
import { PeriodHeadline } from './PeriodHeadline';
import { PeriodSheet } from './PeriodSheet';

function BillContent({ detail }: { detail: BillDetail }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const [openPeriod, setOpenPeriod] = useState<ResolvedPeriod | null>(null);
  const { bill, cardSuggestion } = detail;
  const { open, settled, later } = buildAgenda([detail], today);
  const period = [...open, ...settled, ...later][0]?.period;
  return (
    <>
      {period ? (
        <PeriodHeadline bill={bill} period={period} onUpdate={() => setOpenPeriod(period)} />
      ) : (
        <Headline
          label="Usual amount"
          value={detail.expectedAmount}
          caption="Paused: no reminders, and not in the runway"
        />
      )}
      <QuestionBanner questions={listQuestions(detail)} />
      <Row
        icon="credit-card-outline"
        title={cardSuggestion?.cardName ?? 'Best card'}
        subtitle={
          cardSuggestion
            ? `Best card · earns about ${formatRupees(cardSuggestion.reward)}`
            : 'No card is known to earn on this bill'
        }
        onPress={
          bill.active ? () => navigation.navigate('BestCard', { billId: bill.id }) : undefined
        }
      />
      <HistorySections detail={detail} onPressPeriod={setOpenPeriod} />
      <BillSettingsSection detail={detail} />
      {openPeriod ? (
        <PeriodSheet detail={detail} period={openPeriod} onClose={() => setOpenPeriod(null)} />
      ) : null}
    </>
  );
}

export function BillDetailScreen({ route, navigation }: ScreenProps<'BillDetail'>) {
  const { billId } = route.params;
  const query = useDatabaseQuery(getBillDetail, billId, useToday());
  const { data } = query;
  return (
    <Screen
      title={data ? formatBillName(data.bill) : 'Bill'}
      actions={
        data ? (
          <IconButton
            icon="pencil-outline"
            label="Edit bill"
            onPress={() =>
              navigation.navigate('EditBill', { billId, draft: toEditableDraft(data) })
            }
          />
        ) : null
      }
    >
      <QueryResult query={query}>
        {(detail) =>
          detail ? (
            <BillContent detail={detail} />
          ) : (
            <EmptyState icon="receipt-text-outline" message="This bill has been deleted." />
          )
        }
      </QueryResult>
    </Screen>
  );
}
