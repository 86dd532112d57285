import type { ReactElement } from 'react';

import { useAppNavigation } from '../../../../hooks/navigation';
import { Row } from '../../../../ui/Row';
import { Section } from '../../../../ui/Section';
import type { BillsOverview } from '../../queries/getBillsOverview';
import type { AgendaEntry } from '../../rules/agenda';
import { formatBillName } from '../../rules/labels';
import { BillRow } from '../BillRow';
import { NoticeRow } from '../NoticeRow';

function OptionalSection({ title, children }: { title: string; children: ReactElement[] }) {
  return children.length > 0 ? <Section title={title}>{children}</Section> : null;
}

export function AgendaSections({ overview }: { overview: BillsOverview }) {
  const navigation = useAppNavigation();
  const { agenda, cardSuggestions, pendingNotices, pausedBills } = overview;

  function renderEntry(entry: AgendaEntry) {
    return (
      <BillRow
        key={entry.bill.id + entry.period.scheduledDate}
        entry={entry}
        cardSuggestion={cardSuggestions.find(({ billId }) => billId === entry.bill.id)}
      />
    );
  }

  return (
    <>
      <OptionalSection title="To pay">{agenda.open.map(renderEntry)}</OptionalSection>
      <OptionalSection title="Due soon, from your messages">
        {pendingNotices.map((notice) => (
          <NoticeRow key={notice.id} notice={notice} />
        ))}
      </OptionalSection>
      <OptionalSection title="Done this month">{agenda.settled.map(renderEntry)}</OptionalSection>
      <OptionalSection title="Later">{agenda.later.map(renderEntry)}</OptionalSection>
      <OptionalSection title="Paused">
        {pausedBills.map((bill) => (
          <Row
            key={bill.id}
            icon="pause"
            title={formatBillName(bill)}
            onPress={() => navigation.navigate('BillDetail', { billId: bill.id })}
          />
        ))}
      </OptionalSection>
    </>
  );
}
