import type { Reader } from '../../../../db/reader';
import type { ScreenProps } from '../../../../hooks/navigation';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useToday } from '../../../../hooks/useToday';
import type { IsoDate } from '../../../../model/dates';
import { EmptyState } from '../../../../ui/EmptyState';
import { QueryResult } from '../../../../ui/QueryResult';
import { Screen } from '../../../../ui/Screen';
import { listBillPurchases } from '../../../bills/queries/listBillPurchases';
import { listCategories } from '../../../ledger/queries/listCategories';
import { listCandidateCards } from '../../queries/listCandidateCards';
import { BestCardPlanner } from './BestCardPlanner';
import { toBillPayee } from './PayeeButton';

async function getBestCardData(reader: Reader, today: IsoDate, billId: string | null) {
  const bills = billId === null ? [] : await listBillPurchases(reader, today);
  const bill = bills.find((candidate) => candidate.billId === billId);
  return {
    candidates: await listCandidateCards(reader, today),
    categories: await listCategories(reader),
    initialPayee: bill && toBillPayee(bill),
  };
}

export function BestCardScreen({ navigation, route }: ScreenProps<'BestCard'>) {
  const query = useDatabaseQuery(getBestCardData, useToday(), route.params?.billId ?? null);
  return (
    <Screen title="Best card">
      <QueryResult query={query}>
        {(data) =>
          data.candidates.length === 0 ? (
            <EmptyState
              icon="credit-card-plus-outline"
              message="Add your cards to see which one pays most for a purchase."
              action={{ label: 'Add a card', onPress: () => navigation.navigate('CardForm') }}
            />
          ) : (
            <BestCardPlanner {...data} />
          )
        }
      </QueryResult>
    </Screen>
  );
}
