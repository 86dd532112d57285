import { compact, countBy } from 'es-toolkit';

import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { EmptyState } from '../../../ui/EmptyState';
import { Headline } from '../../../ui/Headline';
import { IconButton } from '../../../ui/IconButton';
import { QueryResult } from '../../../ui/QueryResult';
import { Screen } from '../../../ui/Screen';
import { StatusLabel } from '../../../ui/StatusLabel';
import { BillerSendersRow } from '../../sms/screens/BillerSendersRow';
import { getBillsOverview } from '../queries/getBillsOverview';
import type { Agenda } from '../rules/agenda';
import { AgendaSections } from './overview/AgendaSections';
import { PlanningSection } from './overview/PlanningSection';
import { RadarSection } from './overview/RadarSection';
import { QuestionBanner } from './QuestionBanner';

function describeAgenda({ open }: Agenda): string {
  const counts = countBy(open, ({ period }) => period.status);
  const parts = [
    counts.overdue ? `${counts.overdue} overdue` : '',
    counts.due ? `${counts.due} coming up` : '',
    counts.confirm ? `${counts.confirm} to confirm` : '',
  ];
  return compact(parts).join(' · ') || 'Nothing more is due';
}

export function BillsScreen() {
  const navigation = useAppNavigation();
  const query = useDatabaseQuery(getBillsOverview, useToday());
  const openForm = () => navigation.navigate('AddBill');
  return (
    <Screen
      title="Bills"
      actions={
        <>
          <StatusLabel label="Beta" tone="accent" />
          <IconButton icon="plus" label="Add a bill" onPress={openForm} />
        </>
      }
    >
      <QueryResult query={query}>
        {(overview) => (
          <>
            {overview.hasBills ? (
              <Headline
                label="Left to pay this month"
                value={overview.agenda.leftToPay}
                caption={describeAgenda(overview.agenda)}
              />
            ) : (
              <EmptyState
                icon="receipt-text-outline"
                message="Add a bill once, and it is marked paid whenever you pay it."
                action={{ label: 'Add your first bill', onPress: openForm }}
              />
            )}
            <QuestionBanner questions={overview.questions} />
            <AgendaSections overview={overview} />
            <RadarSection radar={overview.radar} agenda={overview.agenda} />
            <PlanningSection runway={overview.runway} />
            <BillerSendersRow />
          </>
        )}
      </QueryResult>
    </Screen>
  );
}
