import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { IconButton } from '../../../ui/IconButton';
import { QueryResult } from '../../../ui/QueryResult';
import { Screen } from '../../../ui/Screen';
import { StatusLabel } from '../../../ui/StatusLabel';
import { BillerSendersRow } from '../../sms/screens/BillerSendersRow';
import { getBillsOverview } from '../queries/getBillsOverview';
import { AgendaSections } from './overview/AgendaSections';
import { BillsSummary } from './overview/BillsSummary';
import { PlanningSection } from './overview/PlanningSection';
import { RadarSection } from './overview/RadarSection';
import { QuestionBanner } from './QuestionBanner';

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
            <BillsSummary overview={overview} onAddBill={openForm} />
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
