import { useState } from 'react';

import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { getMonth, type IsoMonth } from '../../../model/dates';
import { IconButton } from '../../../ui/IconButton';
import { MonthPicker } from '../../../ui/MonthPicker';
import { QueryResult } from '../../../ui/QueryResult';
import { LinkRow } from '../../../ui/LinkRow';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { PermissionBanner } from '../../sms/screens/PermissionBanner';
import { getMonthOverview } from '../getMonthOverview';
import { AttentionRows } from './AttentionRows';
import { BalanceSection } from './BalanceSection';
import { CategorySection } from './CategorySection';
import { EmptyMonth } from './EmptyMonth';
import { QuickActions } from './QuickActions';
import { SpendHeadline } from './SpendHeadline';

export function HomeScreen() {
  const navigation = useAppNavigation();
  const today = useToday();
  const currentMonth = getMonth(today);
  // Null follows the current month when a new one begins.
  const [pastMonth, setPastMonth] = useState<IsoMonth | null>(null);
  const month = pastMonth ?? currentMonth;
  const query = useDatabaseQuery(getMonthOverview, { month, dimension: 'category', today });

  return (
    <Screen
      title="Home"
      actions={
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <MonthPicker
        // The label changes together with the figures below it.
        month={query.data?.month ?? month}
        maxMonth={currentMonth}
        onChange={(selectedMonth) =>
          setPastMonth(selectedMonth < currentMonth ? selectedMonth : null)
        }
      />
      <QueryResult query={query}>
        {(overview) => (
          <>
            <SpendHeadline overview={overview} />
            <QuickActions />
            <PermissionBanner />
            <AttentionRows />
            {overview.entries.length > 0 ? (
              <CategorySection overview={overview} />
            ) : (
              <EmptyMonth month={overview.month} />
            )}
            <BalanceSection month={overview.month} />
            <MoreSection month={overview.month} />
          </>
        )}
      </QueryResult>
    </Screen>
  );
}

function MoreSection({ month }: { month: IsoMonth }) {
  const navigation = useAppNavigation();
  return (
    <Section title="More">
      <Row
        icon="chart-bar"
        title="Spend over 12 months"
        onPress={() => navigation.navigate('Breakdown', { month, view: 'year' })}
      />
      <LinkRow icon="bank-outline" title="Accounts" route="Accounts" />
      <LinkRow icon="text-box-search-outline" title="Fee audit" route="FeeAudit" />
      <LinkRow icon="file-import-outline" title="Import a statement" route="Import" />
    </Section>
  );
}
